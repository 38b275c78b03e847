import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { Bot } from '../../api/bots';
import type { Conversation } from '../../api/conversations';
import { getJobLabel } from '../../utils/members/getJobLabel';
import { useIsLive } from '../useConnection';
import { useParticipants } from './useParticipants';

function describeBots(bots: readonly Bot[], isLive: boolean, t: TFunction<'chat'>): string {
  const count = bots.length;
  const onlineCount = bots.filter((bot) => bot.isOnline).length;
  // Without a connection the cached presence may be wrong.
  if (!isLive) return t('header.bots', { count });
  if (onlineCount === count) return t('header.botsOnline', { count });
  if (onlineCount === 0) return t('header.botsOffline', { count });
  return t('header.someBotsOnline', { online: onlineCount, total: count });
}

/** "6 people · 1 bot online", or for a direct chat the other person's job. */
export function useChatSubtitle(conversation: Conversation): string {
  const { t } = useTranslation('chat');
  const { people, bots, memberCount } = useParticipants(conversation);
  const isLive = useIsLive();

  const [person] = people;
  if (conversation.isDirect) return person ? getJobLabel(person) : '';
  return [
    memberCount !== null && t('header.people', { count: memberCount }),
    bots.length > 0 && describeBots(bots, isLive, t),
  ]
    .filter(Boolean)
    .join(' · ');
}
