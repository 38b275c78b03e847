import { useTranslation } from 'react-i18next';

import type { Alarm } from '../../api/alarms';
import { isLimitAlarm } from '../../utils/alarmRules';
import { useFormatter } from '../../utils/formatter';

const HEARTBEAT_CODE = 'heartbeat_timeout';

type AlarmName = Pick<Alarm, 'asset' | 'title' | 'code'>;

/** The functions return null where the alarm has nothing to show. */
export function useAlarmTexts() {
  const { t } = useTranslation('alarms');
  const { formatValue } = useFormatter();

  function getTitle({ title, code }: AlarmName): string | null {
    if (code === HEARTBEAT_CODE) return t('titles.heartbeat');
    if (title || !code) return title;
    return isLimitAlarm({ code }) ? t('titles.rule') : t('titles.code', { code });
  }

  /** "95 °C" */
  function getValue({ value, unit }: Pick<Alarm, 'value' | 'unit'>): string | null {
    return value === null ? null : formatValue(value, { unit });
  }

  /** "Limit 80 °C" */
  function getLimit({ threshold, unit }: Pick<Alarm, 'threshold' | 'unit'>): string | null {
    return threshold === null ? null : t('limit', { value: formatValue(threshold, { unit }) });
  }

  /** "Press-07 · Oil temperature high" */
  function getName(alarm: AlarmName): string {
    return [alarm.asset, getTitle(alarm)].filter(Boolean).join(' · ');
  }

  /** "Press-07 · Oil temperature high · 95 °C" */
  function getSummary(alarm: Alarm): string {
    return [getName(alarm), getValue(alarm)].filter(Boolean).join(' · ');
  }

  return { getTitle, getValue, getLimit, getName, getSummary };
}
