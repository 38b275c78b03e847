import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Conversation } from '../../api/conversations';
import { useDraftText } from '../../hooks/chat/useDraft';
import { getActivityTime } from '../../hooks/conversations/useConversations';
import { useCurrentUser } from '../../hooks/session/useSession';
import { getMessagePreview } from '../../utils/chat/messagePreview';
import { Text } from '../ui';
import { InboxRow } from './InboxRow';

interface ConversationRowProps {
  conversation: Conversation;
  searchText?: string;
  /** Must be stable, or every row renders on each event. */
  onPress: (conversation: Conversation) => void;
}

function usePreview({ kind, description, isDirect, ownerBotId, lastMessage: message }: Conversation): string {
  const { t } = useTranslation('conversations');
  const { t: translateChat } = useTranslation('chat');
  const userId = useCurrentUser().id;
  if (!message) return description ?? t(kind === 'topic' ? 'row.noPosts' : 'row.noMessages');

  const text =
    message.cardTitle && message.body === ''
      ? t('row.card', { title: message.cardTitle })
      : getMessagePreview(message, translateChat);
  if (message.senderType === 'bot') {
    return message.senderId === ownerBotId ? text : t('row.sender', { name: message.senderName, text });
  }
  if (message.senderId === userId) return t('row.sender', { name: t('row.you'), text });
  return isDirect ? text : t('row.sender', { name: message.senderName.split(' ')[0], text });
}

export const ConversationRow = memo(function ConversationRow({
  conversation,
  searchText,
  onPress,
}: ConversationRowProps) {
  const { t } = useTranslation('conversations');
  const preview = usePreview(conversation);
  const draftText = useDraftText(conversation.id);
  const showsDraft = draftText !== '' && conversation.unreadCount === 0;

  return (
    <InboxRow
      conversation={conversation}
      time={getActivityTime(conversation)}
      unreadCount={conversation.unreadCount}
      searchText={searchText}
      onPress={() => onPress(conversation)}
    >
      <Text variant="small" tone="secondary" numberOfLines={1}>
        {showsDraft && (
          <Text variant="small" tone="accent">
            {t('row.draft')}{' '}
          </Text>
        )}
        {showsDraft ? draftText : preview}
      </Text>
    </InboxRow>
  );
});
