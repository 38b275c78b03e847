import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';

interface FormRowProps {
  children: ReactNode;
}

/** Short inputs side by side. */
export function FormRow({ children }: FormRowProps) {
  return (
    <View style={styles.row}>
      {Children.map(children, (input) => (
        <View style={styles.cell}>{input}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: spacing.md }, cell: { flex: 1 } });
