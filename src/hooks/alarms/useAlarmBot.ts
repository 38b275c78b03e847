import type { Alarm } from '../../api/alarms';
import { useBots } from '../bots/useBots';

export function useAlarmBot(alarm: Alarm) {
  return useBots(alarm.ecosystemId).data?.find(({ id }) => id === alarm.botId);
}
