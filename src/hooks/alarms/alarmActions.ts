import { ALARMS_KEY, sendAlarmAction, type Alarm, type AlarmAction } from '../../api/alarms';
import { hasErrorStatus, isNetworkError } from '../../api/apiError';
import { queryClient } from '../../api/queryClient';
import { showToast } from '../../components/ui';
import { i18n } from '../../i18n';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { navigateInEcosystem, navigationRef } from '../../navigation/navigationRef';
import { reportError } from '../../services/reportError';
import { isOffline } from '../../stores/connectionStore';
import { cacheAlarm } from '../../sync/alarmsSync';
import { playHaptic } from '../../utils/haptics';

function getOfflineMessage(action: AlarmAction): string {
  return i18n.t(action.kind === 'acknowledge' ? 'alarms:offline.acknowledge' : 'alarms:offline.other');
}

/**
 * Resolves with null once the server has confirmed the action, or with the reason why it failed.
 * Nothing is queued or shown in advance: colleagues rely on an acknowledgement being known to everyone.
 */
export async function attemptAlarmAction(alarmId: string, action: AlarmAction): Promise<string | null> {
  if (isOffline()) return getOfflineMessage(action);

  try {
    cacheAlarm(await sendAlarmAction(alarmId, action));
  } catch (error) {
    playHaptic('error');
    reportError(error, `Sending the alarm action ${action.kind}`);
    // A conflict means that the screen was out of date.
    if (hasErrorStatus(error, 409)) void queryClient.invalidateQueries({ queryKey: ALARMS_KEY });
    return isNetworkError(error) ? getOfflineMessage(action) : getErrorMessage(error);
  }
  playHaptic('success');
  return null;
}

/** For an action without a sheet: a failure is shown as a toast. */
export async function performAlarmAction(alarmId: string, action: AlarmAction): Promise<void> {
  const failure = await attemptAlarmAction(alarmId, action);
  if (failure) showToast(failure, { tone: 'critical' });
}

/** Switches to the alarm's ecosystem first if another one is selected. */
export function openAlarm({ id, ecosystemId }: Pick<Alarm, 'id' | 'ecosystemId'>): void {
  navigateInEcosystem(ecosystemId, () => navigationRef.navigate('AlarmDetail', { alarmId: id }));
}
