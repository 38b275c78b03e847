import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import type { Alarm } from '../../api/alarms';
import { openAlarm, performAlarmAction } from '../../hooks/alarms/alarmActions';
import { useAlarmStatus } from '../../hooks/alarms/useAlarmStatus';
import { useAlarmTexts } from '../../hooks/alarms/useAlarmTexts';
import { createThemedStyles, opacities, sizes, spacing } from '../../theme';
import { getAlarmListName, getDisplayedReading } from '../../utils/alarmRules';
import { Button, Chip, Surface, Text } from '../ui';
import { AlarmBand } from './AlarmBand';
import { AlarmStatusLine } from './AlarmStatusLine';

/** A longer value is set smaller, to stay on one line with its unit. */
const MAX_LARGE_VALUE_LENGTH = 9;
/** With less width for the asset and the title, the value moves below them. */
const MIN_NAMES_WIDTH = 120;

interface AlarmCardProps {
  alarm: Alarm;
  onLongPress?: () => void;
}

/** An alarm in a list or a chat. */
export const AlarmCard = memo(function AlarmCard({ alarm, onLongPress }: AlarmCardProps) {
  const { t } = useTranslation('alarms');
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { getTitle, getValue, getLimit, getName } = useAlarmTexts();
  const status = useAlarmStatus(alarm);
  const isOpen = getAlarmListName(alarm) === 'open';
  const reading = getDisplayedReading(alarm);
  const [title, value, limit] = [getTitle(alarm), getValue(reading), getLimit(reading)];

  return (
    <Surface isPadded={false} testID="alarm-card">
      <Pressable
        role="button"
        onPress={() => openAlarm(alarm)}
        onLongPress={onLongPress}
        style={({ pressed }) => pressed && styles.pressed}
      >
        <AlarmBand alarm={alarm} />
        <View style={styles.body}>
          <View style={[styles.names, { flexBasis: MIN_NAMES_WIDTH * fontScale }]}>
            <Text variant="heading" numberOfLines={2}>
              {alarm.asset}
            </Text>
            {title && (
              <Text variant="small" tone="secondary" numberOfLines={2}>
                {title}
              </Text>
            )}
          </View>
          <View style={styles.values}>
            {value && (
              <Text
                variant={value.length > MAX_LARGE_VALUE_LENGTH ? 'heading' : 'reading'}
                numberOfLines={1}
                adjustsFontSizeToFit
                tone={isOpen ? alarm.severity : 'secondary'}
                align="right"
              >
                {value}
              </Text>
            )}
            {limit && (
              <Text variant="caption" tone="tertiary" align="right">
                {limit}
              </Text>
            )}
          </View>
        </View>
        {alarm.isRecurrence && <Chip icon="repeat" label={t('recurrence')} style={styles.recurrence} />}
        {status && <AlarmStatusLine status={status} style={isOpen ? styles.buttonSpace : styles.footer} />}
      </Pressable>
      {!status && (
        <Button
          // Lists recycle rows, and the busy state must not pass to another alarm.
          key={alarm.id}
          label={t('actions.acknowledge')}
          accessibilityLabel={t('actions.acknowledgeNamed', { name: getName(alarm) })}
          icon="checkmark"
          size="regular"
          variant={alarm.severity === 'critical' ? 'inverse' : 'secondary'}
          onPress={() => performAlarmAction(alarm.id, { kind: 'acknowledge' })}
          style={styles.footer}
        />
      )}
    </Surface>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  pressed: { opacity: opacities.pressed },
  body: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  names: { flexGrow: 1, flexShrink: 1 },
  values: { maxWidth: '100%', marginLeft: 'auto' },
  recurrence: { alignSelf: 'flex-start', marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  footer: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
  // As high as the button that it replaces, so that an acknowledgement moves no other row.
  buttonSpace: {
    minHeight: sizes.touchTarget + spacing.sm,
    marginTop: spacing.xs,
    marginHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderTopWidth: sizes.border,
    borderTopColor: colors.border,
  },
}));
