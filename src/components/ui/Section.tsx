import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { SectionLabel } from './SectionLabel';

interface SectionProps {
  title: string;
  children: ReactNode;
}

/** A labeled group in a `ScreenScrollView`. The label is closer to `children` than to the group before it. */
export function Section({ title, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <SectionLabel>{title}</SectionLabel>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm, marginTop: spacing.sm } });
