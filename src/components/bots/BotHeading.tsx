import { StyleSheet, View } from 'react-native';

import type { Bot } from '../../api/bots';
import { spacing } from '../../theme';
import { Avatar, Text } from '../ui';
import { BotStatusChip } from './BotStatusChip';

interface BotHeadingProps {
  bot: Bot;
  isAppOffline: boolean;
}

export function BotHeading({ bot, isAppOffline }: BotHeadingProps) {
  return (
    <View style={styles.heading}>
      <Avatar kind="machine" />
      <View style={styles.content}>
        <View style={styles.texts}>
          <Text role="heading" variant="heading">
            {bot.name}
          </Text>
          {bot.description ? (
            <Text variant="small" tone="secondary">
              {bot.description}
            </Text>
          ) : null}
        </View>
        <BotStatusChip bot={bot} isAppOffline={isAppOffline} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: spacing.md },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: spacing.sm,
  },
  texts: { flexGrow: 1, maxWidth: '100%' },
});
