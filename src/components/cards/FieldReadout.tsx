import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CardField, FieldHistory } from '../../api/cards';
import { spacing } from '../../theme';
import { getFieldScale, getFieldTone, getNumericValue } from '../../utils/cards/fields';
import { isUnanswered } from '../../utils/cards/liveness';
import { buildSeries, getLiveValue } from '../../utils/cards/series';
import { useFormatter } from '../../utils/formatter';
import { Icon, ProgressBar, statusIcons, Text, type IconName } from '../ui';
import { FieldGauge } from './FieldGauge';
import { fieldTones } from './fieldTones';
import { FieldValue } from './FieldValue';
import { LinearGauge } from './LinearGauge';
import { Sparkline } from './Sparkline';

interface FieldReadoutProps {
  field: CardField;
  /** `compact` is for a chat; `full` and `charted` for Card detail, where a chart replaces the sparkline. */
  layout: 'compact' | 'full' | 'charted';
  /** The age of the value, only while it is stale. */
  staleAge?: string;
  sparkline?: FieldHistory;
  staleAfterSeconds?: number;
  /** Follows the label. */
  icon?: IconName;
}

const SPARKLINE_HEIGHTS = { compact: 26, full: 48 };
const COMPACT_LINE_COUNT = 3;

function FieldReadoutContent({
  field,
  layout,
  staleAge,
  sparkline,
  staleAfterSeconds = 0,
  icon,
}: FieldReadoutProps) {
  const { t } = useTranslation(['cards', 'common']);
  const { formatNumber, formatValue } = useFormatter();
  const tone = getFieldTone(field, staleAge !== undefined);
  const { min, max, getFraction } = getFieldScale(field);
  const value = getNumericValue(field);
  const fraction = value === null ? null : getFraction(value);
  const isCompact = layout === 'compact';
  const displayType = typeof field.value === 'string' ? 'value' : field.displayType;
  const hasArc = displayType === 'gauge' && !isCompact;
  const target =
    displayType === 'progress' && field.max !== null ? formatValue(max, { unit: field.unit }) : null;
  const severity = field.status === 'critical' || field.status === 'warning' ? field.status : null;
  const severityName = severity && t(`common:severities.${severity}`);
  const notice = staleAge ?? (isUnanswered(field) ? t('field.noAnswer') : null);
  const description = [field.label, formatValue(field.value, field), severityName, notice];

  return (
    <View accessible aria-label={description.filter(Boolean).join(', ')} style={styles.readout}>
      <View style={styles.labelRow}>
        <Text
          variant="caption"
          tone="secondary"
          numberOfLines={isCompact ? 2 : undefined}
          style={styles.label}
        >
          {field.label}
        </Text>
        {icon && <Icon name={icon} size="sm" tone="tertiary" />}
      </View>

      {hasArc ? (
        <FieldGauge field={field} tone={tone} />
      ) : (
        <FieldValue
          field={field}
          tone={tone}
          suffix={isCompact && target ? `/ ${target}` : undefined}
          lineCount={isCompact ? COMPACT_LINE_COUNT : undefined}
        />
      )}

      {displayType === 'trend' && layout !== 'charted' && (
        <Sparkline
          series={sparkline && buildSeries(sparkline, getLiveValue(field, staleAfterSeconds))}
          tone={fieldTones[tone].line}
          height={SPARKLINE_HEIGHTS[layout]}
        />
      )}
      {displayType === 'gauge' && isCompact && (
        <View style={styles.bar}>
          <LinearGauge
            fraction={fraction}
            limitFractions={field.alarmRules.map(({ threshold }) => getFraction(threshold))}
            tone={fieldTones[tone].fill}
          />
        </View>
      )}
      {displayType === 'progress' && (
        <View style={styles.bar}>
          <ProgressBar fraction={fraction ?? 0} tone={fieldTones[tone].fill} />
        </View>
      )}
      {target && value !== null && !isCompact && (
        <Text variant="caption" tone="secondary">
          {t('field.progress', { percent: formatNumber(((value - min) / (max - min)) * 100, 0), target })}
        </Text>
      )}

      {hasArc && severity && (
        <View style={[styles.notice, styles.centered]}>
          <Icon name={statusIcons[severity]} size="xs" tone={fieldTones[tone].text} />
          <Text variant="caption" weight="medium" tone={fieldTones[tone].text}>
            {severityName}
          </Text>
        </View>
      )}
      {notice ? (
        <View style={styles.notice}>
          <Icon name="time-outline" size="xs" tone="tertiary" />
          <Text variant="caption" tone="tertiary" style={styles.label}>
            {notice}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

/** A field's label, value and graphic. A kind that the app does not know shows as a plain value. */
export const FieldReadout = memo(FieldReadoutContent);

const styles = StyleSheet.create({
  readout: { gap: spacing.xxs },
  labelRow: { flexDirection: 'row', gap: spacing.xs },
  label: { flex: 1 },
  bar: { height: SPARKLINE_HEIGHTS.compact - spacing.sm, justifyContent: 'center' },
  notice: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: spacing.xxs },
  centered: { justifyContent: 'center' },
});
