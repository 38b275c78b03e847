import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';

interface ButtonRowProps {
  children: ReactNode;
}

/** Buttons side by side that share the width, and wrap onto further lines when their labels do not fit. */
export function ButtonRow({ children }: ButtonRowProps) {
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, minWidth: '30%', maxWidth: '100%' },
});
