import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewProps } from 'react-native-keyboard-controller';

import { sizes, spacing } from '../../theme';

/** Space above the keyboard for a one-line BottomBar and the focused field's error. */
const FOCUSED_FIELD_OFFSET = sizes.mainAction + 2 * spacing.md + spacing.xxl + spacing.sm;

/** The scrolling body of a form or detail screen: has the page gutter and keeps the focused field in view. */
export function ScreenScrollView({
  contentContainerStyle,
  ...scrollViewProps
}: KeyboardAwareScrollViewProps) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOCUSED_FIELD_OFFSET}
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.gutter },
});
