import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getConversationMembersQuery, type Conversation } from '../../api/conversations';
import { useBots } from '../bots/useBots';
import { useCurrentUser } from '../session/useSession';

/** The conversation's other people and active bots, as far as they have loaded. */
export function useParticipants(conversation: Conversation) {
  const userId = useCurrentUser().id;
  const members = useQuery(getConversationMembersQuery(conversation.id)).data;
  const allBots = useBots(conversation.ecosystemId).data;
  const { botIds, memberCount, ownerBotId } = conversation;

  return useMemo(() => {
    const bots = allBots?.filter(({ id, status }) => status === 'active' && botIds.includes(id));
    return {
      people: members?.filter((member) => member.userId !== userId) ?? [],
      bots: bots ?? [],
      ownerBot: bots?.find(({ id }) => id === ownerBotId),
      memberCount: memberCount ?? members?.length ?? null,
      mayHaveBot: (bots ?? botIds).length > 0,
    };
  }, [members, allBots, botIds, memberCount, ownerBotId, userId]);
}
