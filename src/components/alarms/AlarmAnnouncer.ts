import { useAlarmBanners, useCriticalAlarmSound } from '../../hooks/alarms/useAlarmAnnouncements';

/** Mounted once while a user is signed in. */
export function AlarmAnnouncer(): null {
  useCriticalAlarmSound();
  useAlarmBanners();
  return null;
}
