import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Message } from '../../api/messages';
import { useMessageActions } from '../../hooks/chat/useMessageActions';
import { spacing } from '../../theme';
import { useFormatter } from '../../utils/formatter';
import { AlarmMessage } from '../alarms/AlarmMessage';
import { CardMessage } from '../cards/CardMessage';
import { Avatar, Chip, Icon, Text } from '../ui';
import { AttachmentGrid } from './AttachmentGrid';
import { BotMarkdown } from './BotMarkdown';
import { CommandStatus } from './CommandStatus';
import { InlineText } from './InlineText';
import { LongPressArea } from './LongPressArea';
import { QuoteLink } from './QuoteLink';

interface WideMessageProps {
  message: Message;
  hasHeader: boolean;
  /** Called for a tap on the text. */
  onPress?: () => void;
}

function SenderHeader({ message }: { message: Message }) {
  const { t } = useTranslation('chat');
  const { formatTime } = useFormatter();
  const isBot = message.senderType === 'bot';

  return (
    <View style={styles.header}>
      <Avatar kind={isBot ? 'machine' : 'person'} name={message.senderName} size="sm" />
      <Text variant="small" weight="medium" numberOfLines={1} style={styles.senderName}>
        {message.senderName}
      </Text>
      {isBot && <Chip label={t('message.bot')} />}
      <Text variant="caption" tone="tertiary">
        {formatTime(message.createdAt)}
      </Text>
      {message.pinned && (
        <View accessible role="img" aria-label={t('message.pinned')} style={styles.pin}>
          <Icon name="pin" size="sm" tone="accent" />
        </View>
      )}
    </View>
  );
}

/** A message at full width and without a bubble: a bot's, one with a card or an alarm, or a topic post. */
export function WideMessage({ message, hasHeader, onPress }: WideMessageProps) {
  const { openMenu } = useMessageActions();
  const { body, mentions, cardId, alarmId } = message;
  const handleLongPress = () => openMenu(message);

  return (
    <View style={styles.message}>
      {hasHeader && <SenderHeader message={message} />}
      {message.quote && <QuoteLink quote={message.quote} />}
      {body !== '' && !alarmId && (
        <LongPressArea body={body} mentions={mentions} onPress={onPress} onLongPress={handleLongPress}>
          {message.senderType === 'bot' ? (
            <BotMarkdown body={body} mentions={mentions} onLongPress={handleLongPress} />
          ) : (
            <Text>
              <InlineText text={body} mentions={mentions} onLongPress={handleLongPress} />
            </Text>
          )}
        </LongPressArea>
      )}
      <AttachmentGrid attachments={message.attachments} onLongPress={handleLongPress} />
      {/* The keys prevent a recycled row from reusing another card's open sheet. */}
      {alarmId && <AlarmMessage key={alarmId} alarmId={alarmId} body={body} onLongPress={handleLongPress} />}
      {cardId && !alarmId && <CardMessage key={cardId} cardId={cardId} onLongPress={handleLongPress} />}
      <CommandStatus message={message} align="left" />
    </View>
  );
}

const styles = StyleSheet.create({
  message: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  senderName: { flexShrink: 1 },
  pin: { marginLeft: 'auto' },
});
