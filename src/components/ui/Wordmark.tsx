import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Logo } from './Logo';
import { Text } from './Text';

interface WordmarkProps {
  /** `stacked` is the large form of the sign-in screen; `inline` fits a header. */
  layout?: 'stacked' | 'inline';
}

const WORDMARK_TEXT = 'shiftwire';

export function Wordmark({ layout = 'inline' }: WordmarkProps) {
  const isStacked = layout === 'stacked';
  return (
    <View style={styles[layout]}>
      <Logo size={isStacked ? 64 : 28} />
      <Text variant={isStacked ? 'display' : 'heading'} allowFontScaling={false}>
        {WORDMARK_TEXT}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  stacked: { alignItems: 'center', gap: spacing.sm },
  inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
