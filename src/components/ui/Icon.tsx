import Ionicons from '@expo/vector-icons/Ionicons';
import type { StyleProp, TextStyle } from 'react-native';

import { sizes, useTheme, type StatusTone, type TextTone } from '../../theme';

export type IconName = keyof typeof Ionicons.glyphMap;
export type IconSize = keyof typeof sizes.icon;

interface IconProps {
  name: IconName;
  size?: IconSize;
  tone?: TextTone;
  style?: StyleProp<TextStyle>;
}

/** The icon that accompanies each status color, so that color is never the only signal. */
export const statusIcons = {
  critical: 'alert-circle',
  warning: 'warning',
  info: 'information-circle',
  ok: 'checkmark-circle',
  neutral: 'ellipse-outline',
} as const satisfies Record<StatusTone, IconName>;

/** Hidden from screen readers: the surrounding control or text carries the label. */
export function Icon({ name, size = 'md', tone = 'primary', style }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={sizes.icon[size]} color={colors.text[tone]} style={style} />;
}
