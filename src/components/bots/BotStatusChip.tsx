import { useTranslation } from 'react-i18next';

import type { Bot } from '../../api/bots';
import { Chip } from '../ui';

interface BotStatusChipProps {
  bot: Bot;
  /** While the app is offline, it cannot know whether the bot is online. */
  isAppOffline: boolean;
}

export function BotStatusChip({ bot, isAppOffline }: BotStatusChipProps) {
  const { t } = useTranslation('bots');

  if (bot.status === 'revoked') return <Chip icon="ban-outline" label={t('status.revoked')} />;
  if (isAppOffline) return <Chip icon="help-circle-outline" label={t('status.unknown')} />;
  if (bot.isOnline) return <Chip tone="ok" hasDot label={t('status.online')} />;
  if (bot.lastSeenAt === null) return <Chip icon="time-outline" label={t('status.new')} />;
  return <Chip tone="warning" icon="cloud-offline-outline" label={t('status.offline')} />;
}
