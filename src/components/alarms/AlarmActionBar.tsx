import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Alarm } from '../../api/alarms';
import { performAlarmAction } from '../../hooks/alarms/alarmActions';
import { useHasRole } from '../../hooks/session/useCurrentEcosystem';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { spacing } from '../../theme';
import { needsAcknowledgement } from '../../utils/alarmRules';
import { BottomBar, Button, type ButtonProps } from '../ui';
import type { AlarmSheetKind } from './AlarmActionSheet';

/** Fits the workflow button's label on two lines, which takes less height than another row of buttons. */
const MIN_WORKFLOW_BUTTON_WIDTH = 128;

interface AlarmActionBarProps {
  alarm: Alarm;
  onOpenSheet: (kind: AlarmSheetKind) => void;
}

/** Lists the actions that the alarm allows in the order of work; the first is the main one. */
function useAlarmButtons({ alarm, onOpenSheet }: AlarmActionBarProps): ButtonProps[] {
  const { t } = useTranslation('alarms');
  const navigation = useAppNavigation();
  const isSupervisor = useHasRole('supervisor');
  const { id: alarmId, runId, state } = alarm;
  const buttons: ButtonProps[] = [];

  if (needsAcknowledgement(alarm)) {
    const onPress = () => performAlarmAction(alarmId, { kind: 'acknowledge' });
    buttons.push({ label: t('actions.acknowledge'), icon: 'checkmark', onPress });
  }
  if (state === 'resolved') {
    buttons.push({
      label: t('actions.comment'),
      icon: 'create-outline',
      onPress: () => onOpenSheet('comment'),
    });
  }
  if (runId) {
    buttons.push({ label: t('actions.openRun'), onPress: () => navigation.navigate('Run', { runId }) });
  } else if (state !== 'resolved') {
    buttons.push({ label: t('actions.startRun'), onPress: () => navigation.navigate('NewRun', { alarmId }) });
  }
  if (isSupervisor && (state === 'active' || state === 'acknowledged')) {
    buttons.push({ label: t('actions.escalate'), icon: 'arrow-up', onPress: () => onOpenSheet('escalate') });
  }
  return buttons;
}

export function AlarmActionBar(props: AlarmActionBarProps) {
  const [mainButton, ...otherButtons] = useAlarmButtons(props);
  const { fontScale } = useWindowDimensions();
  const firstButtonStyle = { flexGrow: 1, flexBasis: MIN_WORKFLOW_BUTTON_WIDTH * fontScale };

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
              style={index === 0 && firstButtonStyle}
            />
          ))}
        </View>
      )}
    </BottomBar>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm } });
