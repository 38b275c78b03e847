import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, radii, useTheme, type StatusTone } from '../../theme';

interface ProgressBarProps {
  /** From 0 to 1; values outside are clamped. */
  fraction: number;
  /** The accessibility label. Without it the bar is decoration beside a text that states the value. */
  label?: string;
  tone?: StatusTone | 'accent';
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ fraction, label, tone = 'accent', style }: ProgressBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Number.isNaN(fraction) ? 0 : Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  const backgroundColor = tone === 'accent' ? colors.accent : colors.text[tone];

  return (
    <View
      accessible={Boolean(label)}
      role="progressbar"
      aria-hidden={!label}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { height: 6, overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.raised },
  fill: { height: '100%' },
}));
