import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { COMMAND_ANNOUNCEMENT_WINDOW_MS } from '../../api/commands';
import type { CardActionsState } from '../../hooks/cards/useCardActions';
import { spacing } from '../../theme';
import { Button, ButtonRow, type ButtonProps } from '../ui';
import { ActionEntryRow } from './ActionEntryRow';
import { ActionSheet } from './ActionSheet';

interface CardActionBarProps {
  state: CardActionsState;
  botName: string | null;
  nowMs: number;
  size: ButtonProps['size'];
  style?: StyleProp<ViewStyle>;
}

/** The latest results above a card's buttons, and the sheet for an action's input or confirmation. */
export function CardActionBar({ state, botName, nowMs, size, style }: CardActionBarProps) {
  const { actions, notices, prompt } = state;
  if (actions.length === 0 && notices.length === 0) return null;

  return (
    <View style={[styles.bar, style]}>
      {notices.length > 0 && (
        <View aria-live="polite" testID="action-notices" style={styles.notices}>
          {notices.map((entry) => (
            <ActionEntryRow
              key={entry.clientId}
              entry={entry}
              nowMs={nowMs}
              isAnnounced={nowMs - Date.parse(entry.createdAt) < COMMAND_ANNOUNCEMENT_WINDOW_MS}
              onRetry={state.getRetryHandler(entry)}
            />
          ))}
        </View>
      )}
      {actions.length > 0 && (
        <ButtonRow>
          {actions.map((action) => (
            <Button
              key={action.id}
              label={action.label}
              variant="secondary"
              size={size}
              isBusy={state.isPending(action)}
              onPress={() => state.startAction(action)}
            />
          ))}
        </ButtonRow>
      )}
      {prompt && (
        <ActionSheet
          {...prompt}
          botName={botName ?? ''}
          onSend={(input) => state.sendAction(prompt.action, input)}
          onClose={state.closePrompt}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.md },
  notices: { gap: spacing.sm },
});
