import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import type { Alarm } from '../../api/alarms';
import { dismissSheets, showToast } from '../../components/ui';
import { navigationRef } from '../../navigation/navigationRef';
import { useAlarmArrivalStore } from '../../stores/alarmArrivalStore';
import { playHaptic } from '../../utils/haptics';
import { useOptionalEcosystem } from '../session/useCurrentEcosystem';
import { useCurrentUser } from '../session/useSession';
import { openAlarm } from './alarmActions';
import { useAlarmTexts } from './useAlarmTexts';

const ALARMS_TAB: string = 'Alarms';

function isAlarmOnScreen(alarm: Alarm, selectedEcosystemId: string | undefined): boolean {
  const { name, params = {} } = navigationRef.getCurrentRoute() ?? {};
  if (name === ALARMS_TAB) return alarm.ecosystemId === selectedEcosystemId;
  return name === 'AlarmDetail' && 'alarmId' in params && params.alarmId === alarm.id;
}

function openFromBanner(alarm: Alarm): void {
  dismissSheets();
  openAlarm(alarm);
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
      action: { label: t('actions.open'), onPress: () => openFromBanner(alarm) },
    });
    if (severity === 'warning') playHaptic('warning');
  });

  useEffect(() => useAlarmArrivalStore.subscribe(({ alarm }) => alarm && showBanner(alarm)), []);
}
