import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, AppState } from 'react-native';

import type { Alarm } from '../../api/alarms';
import { showToast } from '../../components/ui';
import { navigationRef } from '../../navigation/navigationRef';
import { runInBackground } from '../../services/reportError';
import { getServices } from '../../services/services';
import { useAlarmArrivalStore } from '../../stores/alarmArrivalStore';
import { playHaptic } from '../../utils/haptics';
import { useOptionalEcosystem } from '../session/useCurrentEcosystem';
import { useCurrentUser } from '../session/useSession';
import { openAlarm } from './alarmActions';
import { useCriticalAlarms } from './useAlarmLists';
import { useAlarmTexts } from './useAlarmTexts';

const ALARMS_TAB: string = 'Alarms';

/** An escalation and a reminder sound again; their pushes stay silent while the app is open. */
function getAnnouncementKey(alarm: Alarm): string {
  return [alarm.id, alarm.state, alarm.remindedAt].join();
}

/** Watches the list instead of events, so that an alarm found by a catch-up sounds too. */
export function useCriticalAlarmSound(): void {
  const { t } = useTranslation();
  const { getSummary } = useAlarmTexts();
  const alarms = useCriticalAlarms();
  const announcedKeysRef = useRef<Set<string>>(undefined);

  const announceAlarm = useEffectEvent((alarm: Alarm) => {
    // In the background the push makes the sound.
    if (AppState.currentState === 'background') return;
    runInBackground(getServices().alarmSound.play(), 'Playing the alarm sound');
    playHaptic('error');
    AccessibilityInfo.announceForAccessibility(`${t('severities.critical')}: ${getSummary(alarm)}`);
  });

  useEffect(() => {
    if (!alarms) return;
    const announcedKeys = (announcedKeysRef.current ??= new Set(alarms.map(getAnnouncementKey)));
    const newAlarms = alarms.filter((alarm) => !announcedKeys.has(getAnnouncementKey(alarm)));
    for (const alarm of newAlarms) announcedKeys.add(getAnnouncementKey(alarm));
    if (newAlarms[0]) announceAlarm(newAlarms[0]);
  }, [alarms]);
}

function isAlarmOnScreen(alarm: Alarm, selectedEcosystemId: string | undefined): boolean {
  const { name, params = {} } = navigationRef.getCurrentRoute() ?? {};
  if (name === ALARMS_TAB) return alarm.ecosystemId === selectedEcosystemId;
  return name === 'AlarmDetail' && 'alarmId' in params && params.alarmId === alarm.id;
}

/** Shows a banner for a warning or info alarm if the user's toggle for that severity is on. */
export function useAlarmBanners(): void {
  const { t } = useTranslation(['alarms', 'common']);
  const { getSummary } = useAlarmTexts();
  const { notificationSettings } = useCurrentUser();
  const ecosystem = useOptionalEcosystem();

  const showBanner = useEffectEvent((alarm: Alarm) => {
    const { severity } = alarm;
    if (severity === 'critical' || !notificationSettings[severity]) return;
    if (isAlarmOnScreen(alarm, ecosystem?.id)) return;

    const label = alarm.state === 'escalated' ? t('states.escalated') : t(`common:severities.${severity}`);
    showToast(`${label}: ${getSummary(alarm)}`, {
      tone: severity,
      action: { label: t('actions.open'), onPress: () => openAlarm(alarm) },
    });
    if (severity === 'warning') playHaptic('warning');
  });

  useEffect(() => useAlarmArrivalStore.subscribe(({ alarm }) => alarm && showBanner(alarm)), []);
}
