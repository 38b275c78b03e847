import { useTranslation } from 'react-i18next';

import type { AlarmDetail, AlarmTimelineEntry } from '../../api/alarms';
import { statusIcons, type IconName } from '../../components/ui';
import type { TextTone } from '../../theme';
import { isLimitAlarm } from '../../utils/alarmRules';
import { useAlarmTexts } from './useAlarmTexts';

interface TimelineRow {
  key: string;
  icon: IconName;
  tone: TextTone;
  text: string;
  comment?: string | null;
  /** Set on the latest entry of each run. */
  run?: AlarmTimelineEntry['run'];
  time: string;
}

const entryIcons: Record<Exclude<AlarmTimelineEntry['kind'], 'raised' | 'severity_increased'>, IconName> = {
  acknowledged: 'checkmark-circle',
  escalated: 'arrow-up',
  shelved: 'moon-outline',
  unshelved: 'return-up-back',
  commented: 'chatbox-outline',
  run_started: 'play-outline',
  run_cancelled: 'stop-outline',
  run_completed: 'checkmark-done',
  resolved: 'checkmark-done',
  closed: 'close-circle-outline',
};

const POSITIVE_KINDS: readonly AlarmTimelineEntry['kind'][] = ['acknowledged', 'run_completed', 'resolved'];

/**
 * The timeline as display rows, newest first. All repeats share one row, at the time of the last. The
 * repeats of a limit alarm are only its readings, so they have no row.
 */
export function useTimelineRows(alarm: AlarmDetail): TimelineRow[] {
  const { t } = useTranslation(['alarms', 'common']);
  const { getValue } = useAlarmTexts();

  function describeEntry(entry: AlarmTimelineEntry): Pick<TimelineRow, 'icon' | 'tone' | 'text'> {
    const { kind, userName, severity } = entry;
    if (kind === 'raised' || kind === 'severity_increased') {
      const value = getValue({ value: entry.value, unit: alarm.unit });
      const event = t(`timeline.${kind}`, {
        name: alarm.botName,
        severity: t(`common:severities.${severity}`),
      });
      const text = value ? t('timeline.atValue', { event, value }) : event;
      return { icon: statusIcons[severity], tone: severity, text };
    }

    const isAutomatic = userName === null && (kind === 'escalated' || kind === 'unshelved');
    return {
      icon: entryIcons[kind],
      tone: POSITIVE_KINDS.includes(kind) ? 'ok' : 'tertiary',
      text: isAutomatic ? t(`timeline.automatic.${kind}`) : t(`timeline.${kind}`, { name: userName }),
    };
  }

  const rows: TimelineRow[] = alarm.timeline.map((entry) => ({
    ...describeEntry(entry),
    key: String(entry.id),
    comment: entry.comment,
    run: alarm.timeline.some(({ id, run }) => id > entry.id && run?.id === entry.run?.id) ? null : entry.run,
    time: entry.createdAt,
  }));

  if (alarm.occurrenceCount > 1 && !isLimitAlarm(alarm)) {
    const value = getValue(alarm);
    const event = t('timeline.repeated', { count: alarm.occurrenceCount - 1 });
    const text = value
      ? t(alarm.resolvedAt ? 'timeline.lastValue' : 'timeline.currentValue', { event, value })
      : event;
    rows.push({ key: 'repeated', icon: 'repeat', tone: 'tertiary', text, time: alarm.lastSeenAt });
  }
  return rows.sort((first, second) => Date.parse(first.time) - Date.parse(second.time)).reverse();
}
