import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import type { Alarm } from '../../api/alarms';
import { getEcosystemsQuery } from '../../api/ecosystems';
import { openAlarm } from '../../hooks/alarms/alarmActions';
import { useCriticalAlarms } from '../../hooks/alarms/useAlarmLists';
import { useAlarmTexts } from '../../hooks/alarms/useAlarmTexts';
import { useCurrentEcosystem } from '../../hooks/session/useCurrentEcosystem';
import { maxFontScales, opacities, sizes, spacing } from '../../theme';
import { Icon, SeverityGradient, statusIcons, Text } from '../ui';

interface CriticalAlarmStripProps {
  /** Leaves out the alarms that the screen shows anyway. */
  isOnScreen?: (alarm: Alarm) => boolean;
}

const TEXT_PROPS = { tone: 'onCritical', maxFontSizeMultiplier: maxFontScales.large } as const;

/** The newest unacknowledged critical alarm of any of the user's ecosystems. */
export function CriticalAlarmStrip({ isOnScreen }: CriticalAlarmStripProps) {
  const { t } = useTranslation('alarms');
  const { getName, getValue, getSummary } = useAlarmTexts();
  const currentEcosystem = useCurrentEcosystem();
  const [alarm, ...otherAlarms] = (useCriticalAlarms() ?? []).filter((listed) => !isOnScreen?.(listed));
  const { data: otherEcosystemName } = useQuery({
    ...getEcosystemsQuery(),
    select: (ecosystems) =>
      ecosystems.find(({ id }) => id === alarm?.ecosystemId && id !== currentEcosystem.id)?.name,
    enabled: false,
  });
  if (!alarm) return null;

  const [summary, value] = [getSummary(alarm), getValue(alarm)];
  const captions = [
    otherEcosystemName && t('strip.ecosystem', { name: otherEcosystemName }),
    otherAlarms.length > 0 && t('strip.more', { count: otherAlarms.length }),
  ].filter(Boolean);

  return (
    <Pressable
      role="button"
      aria-label={[t('strip.label', { summary }), ...captions].join(', ')}
      onPress={() => openAlarm(alarm)}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <SeverityGradient severity="critical" style={styles.strip}>
        <Icon name={statusIcons.critical} tone="onCritical" />
        <View style={styles.texts}>
          <Text {...TEXT_PROPS} variant="small" weight="medium" numberOfLines={1}>
            {getName(alarm)}
          </Text>
          {captions.length > 0 && (
            <Text {...TEXT_PROPS} variant="caption" numberOfLines={1}>
              {captions.join(' · ')}
            </Text>
          )}
        </View>
        {value && (
          <Text {...TEXT_PROPS} variant="small" weight="semibold" numberOfLines={1} style={styles.value}>
            {value}
          </Text>
        )}
        <Icon name="chevron-forward" tone="onCritical" />
      </SeverityGradient>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
  },
  texts: { flex: 1 },
  value: { maxWidth: '40%' },
  pressed: { opacity: opacities.pressed },
});
