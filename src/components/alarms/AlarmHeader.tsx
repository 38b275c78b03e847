import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Alarm } from '../../api/alarms';
import { useAlarmTexts } from '../../hooks/alarms/useAlarmTexts';
import { useNow } from '../../hooks/useNow';
import { useToastExclusion } from '../../hooks/useToastExclusion';
import { maxFontScales, sizes, spacing, type TextVariant } from '../../theme';
import { getDisplayedReading, getDisplayedSeverity } from '../../utils/alarmRules';
import { useFormatter } from '../../utils/formatter';
import { ScreenHeader, statusIcons, Text } from '../ui';
import { AlarmFill, getFillTextTone, hasGradientFill } from './AlarmFill';

/** Longer texts are set smaller, so that the asset and the value fit side by side. */
const MAX_TITLE_ASSET_LENGTH = 16;
const MAX_DISPLAY_VALUE_LENGTH = 4;
const MAX_TITLE_VALUE_LENGTH = 7;
/** With less width for the asset and the title, the value moves below them. */
const MIN_NAMES_WIDTH = 160;

function getValueVariant(value: string): TextVariant {
  if (value.length <= MAX_DISPLAY_VALUE_LENGTH) return 'display';
  return value.length <= MAX_TITLE_VALUE_LENGTH ? 'title' : 'heading';
}

interface AlarmHeaderProps {
  alarm: Alarm;
  onBack: () => void;
  onOpenMenu: () => void;
}

/** The top of Alarm detail. It extends under the status bar and does not scroll, so its font scale is capped. */
export function AlarmHeader({ alarm, onBack, onOpenMenu }: AlarmHeaderProps) {
  const { t } = useTranslation(['alarms', 'common']);
  const { getTitle, getLimit } = useAlarmTexts();
  const { formatDateTime, formatAgo, formatNumber } = useFormatter();
  const nowMs = useNow();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  const severity = getDisplayedSeverity(alarm);
  const handleLayout = useToastExclusion(severity === 'critical');
  const tone = getFillTextTone(alarm);
  const textProps = { tone, maxFontSizeMultiplier: maxFontScales.fixed };
  const nameProps = {
    ...textProps,
    tone: hasGradientFill(alarm) ? tone : 'primary',
    numberOfLines: 2,
  } as const;
  const reading = getDisplayedReading(alarm);
  const [title, limit, value] = [getTitle(alarm), getLimit(reading), formatNumber(reading.value)];

  return (
    <AlarmFill alarm={alarm} onLayout={handleLayout} style={{ paddingTop: insets.top }}>
      {isFocused && hasGradientFill(alarm) && <StatusBar style={severity === 'warning' ? 'dark' : 'light'} />}
      <ScreenHeader
        title={`${t(`common:severities.${severity}`)} · ${t(`states.${alarm.shelvedUntil ? 'shelved' : alarm.state}`)}`}
        titleIcon={statusIcons[severity]}
        tone={tone}
        onBack={onBack}
        actions={[{ icon: 'ellipsis-horizontal', label: t('actions.more'), onPress: onOpenMenu }]}
      />
      <View style={styles.summary}>
        <View style={styles.mainRow}>
          <View style={styles.names}>
            <Text
              {...nameProps}
              role="heading"
              variant={alarm.asset.length > MAX_TITLE_ASSET_LENGTH ? 'heading' : 'title'}
            >
              {alarm.asset}
            </Text>
            {title && <Text {...nameProps}>{title}</Text>}
          </View>
          {reading.value !== null && (
            <Text
              {...textProps}
              variant={getValueVariant(value)}
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.value}
            >
              {value}
              {alarm.unit && <Text {...textProps} variant="heading">{` ${alarm.unit}`}</Text>}
            </Text>
          )}
        </View>
        <View style={styles.captionRow}>
          <Text {...textProps} variant="small">
            {t('detail.raised', {
              time: formatDateTime(alarm.raisedAt, nowMs),
              ago: formatAgo(alarm.raisedAt, nowMs),
            })}
          </Text>
          {limit && (
            <Text {...textProps} variant="small" style={styles.limit}>
              {limit}
            </Text>
          )}
        </View>
      </View>
    </AlarmFill>
  );
}

const styles = StyleSheet.create({
  summary: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.lg,
  },
  mainRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: spacing.md },
  names: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_NAMES_WIDTH },
  value: { maxWidth: '100%', marginLeft: 'auto' },
  // Reversed, so that a limit that wraps stays directly under the value.
  captionRow: { flexDirection: 'row', flexWrap: 'wrap-reverse', columnGap: spacing.md },
  limit: { marginLeft: 'auto' },
});
