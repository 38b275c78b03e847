import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../../theme';
import { Text } from '../ui';

interface RequestQuoteProps {
  authorName: string;
  text: string;
}

const BAR_WIDTH = 3;

/** The message or note that a run was created with. */
export function RequestQuote({ authorName, text }: RequestQuoteProps) {
  const styles = useStyles();
  return (
    <View style={styles.quote}>
      <Text variant="small" weight="medium" tone="secondary">
        {authorName}
      </Text>
      {text !== '' && <Text selectable>{text}</Text>}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  quote: {
    gap: spacing.xxs,
    padding: spacing.md,
    borderLeftWidth: BAR_WIDTH,
    borderLeftColor: colors.accent,
    borderRadius: radii.chip,
    backgroundColor: colors.surface,
  },
}));
