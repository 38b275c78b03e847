import { useTranslation } from 'react-i18next';

import type { Conversation } from '../../api/conversations';
import type { Message } from '../../api/messages';
import { createQuote, getQuotePreview } from '../../utils/chat/messagePreview';
import { createExcerpt } from '../../utils/textSearch';
import { Text } from '../ui';
import { HighlightedText } from './HighlightedText';
import { InboxRow } from './InboxRow';

interface MessageResultRowProps {
  message: Message;
  conversation: Conversation;
  searchText: string;
  onPress: () => void;
}

export function MessageResultRow({ message, conversation, searchText, onPress }: MessageResultRowProps) {
  const { t } = useTranslation('conversations');
  const { t: translateChat } = useTranslation('chat');
  const isThreadReply = conversation.kind === 'topic' && message.parentId !== null;
  const fullText = [message.body, message.cardTitle].filter(Boolean).join(' · ');
  const plainText = getQuotePreview({ ...createQuote(message), excerpt: fullText }, translateChat);

  return (
    <InboxRow conversation={conversation} time={message.createdAt} onPress={onPress}>
      {message.senderId !== conversation.ownerBotId && (
        <Text variant="caption" tone="tertiary" numberOfLines={1}>
          {isThreadReply ? t('search.threadSender', { name: message.senderName }) : message.senderName}
        </Text>
      )}
      <HighlightedText
        text={createExcerpt(plainText, searchText)}
        searchText={searchText}
        variant="small"
        tone="secondary"
        numberOfLines={2}
      />
    </InboxRow>
  );
}
