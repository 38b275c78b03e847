import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing, type TextTone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface StatTileProps {
  label: string;
  value: string;
  unit?: string;
  tone?: TextTone;
  /** Follows the value; pass one of `statusIcons` together with a status tone. */
  icon?: IconName;
  /** Shown under the value, such as a sparkline or a ProgressBar. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function StatTile({ label, value, unit, tone = 'primary', icon, children, style }: StatTileProps) {
  return (
    <View accessible style={[styles.tile, style]}>
      <Text variant="caption" tone="secondary" numberOfLines={2}>
        {label}
      </Text>
      <View style={styles.valueRow}>
        <Text variant="reading" tone={tone} style={styles.value}>
          {value}
          {unit ? <Text variant="small" weight="medium" tone={tone}>{` ${unit}`}</Text> : null}
        </Text>
        {icon && <Icon name={icon} tone={tone} />}
      </View>
      {children ? <View style={styles.footer}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { gap: spacing.xxs },
  valueRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  footer: { marginTop: spacing.xs },
  value: { flexShrink: 1 },
});
