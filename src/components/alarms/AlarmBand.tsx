import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Alarm } from '../../api/alarms';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../theme';
import { getDisplayedSeverity } from '../../utils/alarmRules';
import { useFormatter } from '../../utils/formatter';
import { Icon, statusIcons, Text } from '../ui';
import { AlarmFill, getFillTextTone } from './AlarmFill';

interface AlarmBandProps {
  alarm: Alarm;
}

/** Its own component, so that the clock re-renders only this text. */
function AlarmTime({ alarm }: AlarmBandProps) {
  const { formatAge, formatDateTime } = useFormatter();
  const nowMs = useNow();
  return (
    <Text variant="small" weight="medium" tone={getFillTextTone(alarm)}>
      {alarm.resolvedAt ? formatDateTime(alarm.raisedAt, nowMs) : formatAge(alarm.raisedAt, nowMs)}
    </Text>
  );
}

/** The top of an alarm's card: severity and age. */
export function AlarmBand({ alarm }: AlarmBandProps) {
  const { t } = useTranslation(['alarms', 'common']);
  const severity = getDisplayedSeverity(alarm);
  const tone = getFillTextTone(alarm);
  const labels = [t(`common:severities.${severity}`), alarm.state === 'escalated' && t('states.escalated')];

  return (
    <AlarmFill alarm={alarm} style={styles.band}>
      <Icon name={statusIcons[severity]} size="sm" tone={tone === 'neutral' ? severity : tone} />
      <Text variant="small" weight="medium" tone={tone} numberOfLines={1} style={styles.label}>
        {labels.filter(Boolean).join(' · ')}
      </Text>
      <AlarmTime alarm={alarm} />
    </AlarmFill>
  );
}

const styles = StyleSheet.create({
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs + spacing.xxs,
  },
  label: { flex: 1 },
});
