import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, sizes, spacing } from '../../theme';

interface BottomBarProps {
  hasBorder?: boolean;
  /** Stacked vertically; use a ButtonRow for buttons side by side. */
  children: ReactNode;
}

/** The `footer` of a Screen, which keeps it clear of the safe area. Moves up with the keyboard. */
export function BottomBar({ hasBorder = true, children }: BottomBarProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      testID="keyboard-sticky-bar"
      offset={{ opened: insets.bottom }}
      style={[styles.bar, hasBorder && styles.border]}
    >
      <View style={styles.content}>{children}</View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { backgroundColor: colors.background },
  border: { borderTopWidth: sizes.border, borderTopColor: colors.border },
  content: {
    alignSelf: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
}));
