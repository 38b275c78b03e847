import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Conversation } from '../../api/conversations';
import { useDraft } from '../../hooks/chat/useDraft';
import { useUnsentMessage } from '../../hooks/chat/useUnsentMessage';
import { useCurrentUser } from '../../hooks/session/useSession';
import { getDraftKey } from '../../stores/draftStore';
import { getDraftPreview, getMessagePreview, getQueuedPreview } from '../../utils/chat/messagePreview';
import { getActivityTime } from '../../utils/conversations/activity';
import { Text } from '../ui';
import { InboxRow } from './InboxRow';

interface ConversationRowProps {
  conversation: Conversation;
  searchText?: string;
  /** Must be stable, or every row renders on each event. */
  onPress: (conversation: Conversation) => void;
}

function usePreview({
  title,
  kind,
  description,
  isDirect,
  ownerBotId,
  lastMessage: message,
}: Conversation): string {
  const { t } = useTranslation('conversations');
  const { t: translateChat } = useTranslation('chat');
  const userId = useCurrentUser().id;
  if (!message) return description ?? t(kind === 'topic' ? 'row.noPosts' : 'row.noMessages');

  // The only card that a person sends is a run's summary.
  const text =
    message.cardTitle && message.body === ''
      ? t(message.senderType === 'bot' ? 'row.card' : 'row.summary', { title: message.cardTitle })
      : getMessagePreview(message, translateChat);
  if (message.senderType === 'bot') {
    if (message.senderId !== ownerBotId) return t('row.sender', { name: message.senderName, text });
    // An alarm's text starts with its asset, which usually repeats the row's title.
    return message.alarmId ? t('row.alarm', { text: text.replace(`${title} · `, '') }) : text;
  }
  if (message.senderId === userId) return t('row.sender', { name: t('row.you'), text });
  return isDirect ? text : t('row.sender', { name: message.senderName.split(' ')[0], text });
}

/** What the user has written but not sent. Only a failure takes precedence over unread messages. */
function useUnsentPreview({ id, unreadCount }: Conversation) {
  const { t } = useTranslation('conversations');
  const { t: translateChat } = useTranslation('chat');
  const draftText = getDraftPreview(useDraft(getDraftKey(id)), translateChat);
  const queued = useUnsentMessage(id);
  const queuedText = queued && getQueuedPreview(queued, translateChat);

  if (queued?.state === 'failed')
    return { label: t('row.notSent'), tone: 'critical', text: queuedText } as const;
  if (unreadCount > 0) return null;
  if (draftText !== null) return { label: t('row.draft'), tone: 'accent', text: draftText } as const;
  return queued ? ({ label: t('row.pending'), tone: 'primary', text: queuedText } as const) : null;
}

export const ConversationRow = memo(function ConversationRow({
  conversation,
  searchText,
  onPress,
}: ConversationRowProps) {
  const preview = usePreview(conversation);
  const unsent = useUnsentPreview(conversation);

  return (
    <InboxRow
      conversation={conversation}
      time={getActivityTime(conversation)}
      unreadCount={conversation.unreadCount}
      searchText={searchText}
      onPress={() => onPress(conversation)}
    >
      <Text variant="small" tone="secondary" numberOfLines={1}>
        {unsent && (
          <Text variant="small" tone={unsent.tone}>
            {unsent.label}{' '}
          </Text>
        )}
        {unsent?.text ?? preview}
      </Text>
    </InboxRow>
  );
});
