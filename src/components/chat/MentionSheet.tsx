import { useTranslation } from 'react-i18next';

import type { Mention } from '../../api/messages';
import { useOpenDirectChat } from '../../hooks/conversations/useOpenDirectChat';
import { useCurrentUser } from '../../hooks/session/useSession';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { Participants } from '../../utils/chat/suggestions';
import { MenuSheet, type MenuItem } from '../ui';

interface MentionSheetProps {
  mention: Mention;
  conversationId: string;
  participants: Participants;
  onClose: () => void;
}

/** Shows the mentioned person or bot, with an item that opens their chat. */
export function MentionSheet({ mention, conversationId, participants, onClose }: MentionSheetProps) {
  const { t } = useTranslation(['chat', 'common']);
  const navigation = useAppNavigation();
  const openDirectChat = useOpenDirectChat();
  const user = useCurrentUser();
  const person = participants.people.find(({ userId }) => userId === mention.id);
  const bot = participants.bots.find(({ id }) => id === mention.id);

  const details = [
    mention.id === user.id && t('mention.you'),
    person && t(`common:roles.${person.role}`),
    person?.profile,
    bot && t(bot.isOnline ? 'mention.online' : 'mention.offline'),
    bot?.description,
  ];
  const items: MenuItem[] = [];
  const chatItem = { label: t('mention.sendMessage'), icon: 'chatbubble-outline' } as const;
  if (person) items.push({ ...chatItem, onPress: () => void openDirectChat(person.userId) });
  if (bot && bot.conversationId !== conversationId) {
    items.push({
      ...chatItem,
      onPress: () => navigation.push('Chat', { conversationId: bot.conversationId }),
    });
  }

  return (
    <MenuSheet
      isVisible
      onClose={onClose}
      title={mention.name}
      description={details.filter(Boolean).join(' · ')}
      items={items}
    />
  );
}
