import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '../../theme';
import { statusIcons } from './Icon';
import { LineIcon } from './LineIcon';
import { Text } from './Text';
import { useIosAnnouncement } from './useIosAnnouncement';

export interface FieldProps {
  label: string;
  /** Renders `label` only for screen readers, where a title above the field already names it. */
  isLabelHidden?: boolean;
  hint?: string;
  /** Shown in place of `hint`. */
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** The label above a control and the hint or error below it. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  children,
}: FieldProps & { children: ReactNode }) {
  useIosAnnouncement(error && `${label}: ${error}`);

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <Text variant="small" weight="medium">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <View accessible role="alert" aria-live="polite" style={styles.error}>
          <LineIcon name={statusIcons.critical} size="sm" tone="critical" />
          <Text variant="small" tone="critical" style={styles.errorText}>
            {error}
          </Text>
        </View>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" tone="secondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm - spacing.xxs },
  error: { flexDirection: 'row', gap: spacing.xs + spacing.xxs },
  errorText: { flex: 1 },
});
