import { useTranslation } from 'react-i18next';

import type { Conversation } from '../../api/conversations';
import { getJobLabel } from '../../utils/members/getJobLabel';
import { useCurrentEcosystem } from '../session/useCurrentEcosystem';
import { useMembers } from '../session/useMembers';

/** Describes the audience: everyone, a number of people, or for a direct chat the other person's job. */
export function useAudienceLabel(conversation: Conversation | undefined): string | undefined {
  const { t } = useTranslation('conversations');
  const ecosystem = useCurrentEcosystem();
  const { data: members } = useMembers(ecosystem.id);

  if (!conversation) return undefined;
  const { memberCount, isDirect, directUserId } = conversation;
  if (memberCount === null) return t('audience.everyone', { ecosystem: ecosystem.name });
  if (!isDirect) return t('audience.peopleCount', { count: memberCount });
  if (memberCount === 1) return t('info.formerMember', { ecosystem: ecosystem.name });

  const member = members?.find(({ userId }) => userId === directUserId);
  return member && getJobLabel(member);
}
