import { memo } from 'react';

import type { Bot } from '../../api/bots';
import { Avatar, ListRow } from '../ui';
import { BotStatusChip } from './BotStatusChip';

interface BotRowProps {
  bot: Bot;
  isAppOffline: boolean;
  onOpen: (botId: string) => void;
}

export const BotRow = memo(function BotRow({ bot, isAppOffline, onOpen }: BotRowProps) {
  return (
    <ListRow
      title={bot.name}
      titleWeight="medium"
      subtitle={bot.description}
      subtitleLineCount={1}
      tone={bot.status === 'revoked' ? 'tertiary' : 'primary'}
      leading={<Avatar kind="machine" />}
      trailing={<BotStatusChip bot={bot} isAppOffline={isAppOffline} />}
      hasDivider
      onPress={() => onOpen(bot.id)}
    />
  );
});
