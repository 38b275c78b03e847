import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Alarm } from '../../api/alarms';
import { useAlarmButtons } from '../../hooks/alarms/useAlarmButtons';
import { spacing } from '../../theme';
import { BottomBar, Button } from '../ui';
import type { AlarmSheetKind } from './AlarmActionSheet';

/** Fits the workflow button's label on two lines, which takes less height than another row of buttons. */
const MIN_WORKFLOW_BUTTON_WIDTH = 128;
/** The first button takes the row's free space; another one grows only on a line of its own. */
const FIRST_BUTTON_FLEX_GROW = 100;

interface AlarmActionBarProps {
  alarm: Alarm;
  onOpenSheet: (kind: AlarmSheetKind) => void;
}

export function AlarmActionBar({ alarm, onOpenSheet }: AlarmActionBarProps) {
  const [mainButton, ...otherButtons] = useAlarmButtons(alarm, onOpenSheet);
  const { fontScale } = useWindowDimensions();
  const firstButtonStyle = {
    flexGrow: FIRST_BUTTON_FLEX_GROW,
    flexBasis: MIN_WORKFLOW_BUTTON_WIDTH * fontScale,
  };

  return (
    <BottomBar>
      {mainButton && <Button key={mainButton.label} {...mainButton} variant="inverse" />}
      {otherButtons.length > 0 && (
        <View style={styles.row}>
          {otherButtons.map((button, index) => (
            <Button
              key={button.label}
              {...button}
              variant="secondary"
              size="regular"
              style={index === 0 ? firstButtonStyle : styles.otherButton}
            />
          ))}
        </View>
      )}
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  otherButton: { flexGrow: 1 },
});
