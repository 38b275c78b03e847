import { useTranslation } from 'react-i18next';

import type { Alarm } from '../../api/alarms';
import { useBot } from '../../hooks/bots/useBots';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsOffline } from '../../hooks/useConnection';
import { Avatar, ListRow, Surface } from '../ui';

interface AlarmSourceProps {
  alarm: Alarm;
  cardTitle?: string;
}

/** The bot that raised the alarm. Leads to the linked card, or without one to the bot's chat. */
export function AlarmSource({ alarm, cardTitle }: AlarmSourceProps) {
  const { t } = useTranslation('alarms');
  const navigation = useAppNavigation();
  const bot = useBot(alarm.ecosystemId, alarm.botId);
  const isOffline = useIsOffline();
  const { cardId, botName, conversationId } = alarm;

  function describeBot(): string {
    if (!bot || isOffline) return t('source.unknown', { name: botName });
    if (bot.status === 'revoked') return t('source.revoked', { name: botName });
    return t(bot.isOnline ? 'source.online' : 'source.offline', { name: botName });
  }

  return (
    <Surface isPadded={false}>
      <ListRow
        leading={<Avatar kind="machine" />}
        title={cardId ? (cardTitle ?? t('source.card')) : t('actions.openChat')}
        subtitle={describeBot()}
        subtitleLineCount={4}
        onPress={() =>
          cardId
            ? navigation.navigate('CardDetail', { cardId })
            : navigation.navigate('Chat', { conversationId })
        }
      />
    </Surface>
  );
}
