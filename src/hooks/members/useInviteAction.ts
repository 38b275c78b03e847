import { useTranslation } from 'react-i18next';

import { useCurrentEcosystem, useHasRole } from '../session/useCurrentEcosystem';
import { useMembers } from '../session/useMembers';
import { useAppNavigation } from '../useAppNavigation';

/** The way out of an empty state for an admin who is the only member. Undefined for everyone else. */
export function useInviteAction() {
  const { t } = useTranslation('members');
  const navigation = useAppNavigation();
  const isAdmin = useHasRole('admin');
  const members = useMembers(useCurrentEcosystem().id).data;
  if (!isAdmin || members?.length !== 1) return undefined;

  return {
    icon: 'person-add-outline',
    label: t('invite.title'),
    onPress: () => navigation.navigate('InviteMember'),
  } as const;
}
