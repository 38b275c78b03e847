import { millisecondsInMinute } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';

import type { Alarm } from '../../api/alarms';
import type { IconName } from '../../components/ui';
import type { StatusTone } from '../../theme';
import { useFormatter } from '../../utils/formatter';
import { useNow } from '../useNow';

export interface AlarmStatus {
  icon: IconName;
  tone: StatusTone;
  text: string;
}

/** The acknowledgement, shelving or resolution of `alarm`. Returns null while it has none. */
export function useAlarmStatus(alarm: Alarm): AlarmStatus | null {
  const { t } = useTranslation('alarms');
  const { formatDateTime, formatAge } = useFormatter();
  const nowMs = useNow(millisecondsInMinute);
  const { resolvedAt, resolvedByName, shelvedUntil, acknowledgedByName } = alarm;

  if (resolvedAt) {
    const name = resolvedByName ?? acknowledgedByName;
    const values = { duration: formatAge(alarm.raisedAt, resolvedAt), name };
    if (alarm.resolution === 'closed') {
      return { icon: 'close-circle-outline', tone: 'neutral', text: t('status.closed', values) };
    }
    if (alarm.firstAcknowledgedAt === null) {
      return { icon: 'eye-off-outline', tone: 'warning', text: t('status.clearedUnacknowledged', values) };
    }
    const text = t(name ? 'status.fixed' : 'status.resolved', values);
    return { icon: 'checkmark-done', tone: 'ok', text };
  }
  if (shelvedUntil) {
    const values = { time: formatDateTime(shelvedUntil, nowMs), reason: alarm.shelveReason };
    return { icon: 'moon-outline', tone: 'neutral', text: t('status.shelved', values) };
  }
  if (!acknowledgedByName) return null;
  return {
    icon: 'checkmark-circle',
    tone: 'ok',
    text: t('status.acknowledged', { name: acknowledgedByName }),
  };
}
