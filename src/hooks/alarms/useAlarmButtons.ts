import { useTranslation } from 'react-i18next';

import type { Alarm } from '../../api/alarms';
import type { ButtonProps } from '../../components/ui';
import { needsAcknowledgement } from '../../utils/alarmRules';
import { useHasRole } from '../session/useCurrentEcosystem';
import { useAppNavigation } from '../useAppNavigation';
import { performAlarmAction } from './alarmActions';

/** Lists the actions that the alarm allows in the order of work; the first is the main one. */
export function useAlarmButtons(
  alarm: Alarm,
  onOpenSheet: (kind: 'comment' | 'escalate') => void,
): ButtonProps[] {
  const { t } = useTranslation(['alarms', 'workflows']);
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
    const label = t(alarm.workflowTemplateId ? 'actions.startRun' : 'workflows:tasks.start');
    buttons.push({ label, onPress: () => navigation.navigate('NewRun', { alarmId }) });
  }
  if (isSupervisor && (state === 'active' || state === 'acknowledged')) {
    buttons.push({ label: t('actions.escalate'), icon: 'arrow-up', onPress: () => onOpenSheet('escalate') });
  }
  return buttons;
}
