import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, AppState } from 'react-native';

import type { Alarm } from '../../api/alarms';
import { runInBackground } from '../../services/reportError';
import { getServices } from '../../services/services';
import { playHaptic } from '../../utils/haptics';
import { useCriticalAlarms } from './useAlarmLists';
import { useAlarmTexts } from './useAlarmTexts';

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
