import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { SectionLabel } from './SectionLabel';

/** A section label between edge-to-edge rows. */
export function ListSectionLabel({ children }: { children: string }) {
  return <SectionLabel style={styles.label}>{children}</SectionLabel>;
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: spacing.gutter, paddingTop: spacing.lg, paddingBottom: spacing.xs },
});
