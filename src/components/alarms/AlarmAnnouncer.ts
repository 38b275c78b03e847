import { useAlarmBanners } from '../../hooks/alarms/useAlarmBanners';
import { useCriticalAlarmSound } from '../../hooks/alarms/useCriticalAlarmSound';

/** Mounted once while a user is signed in. */
export function AlarmAnnouncer(): null {
  useCriticalAlarmSound();
  useAlarmBanners();
  return null;
}
