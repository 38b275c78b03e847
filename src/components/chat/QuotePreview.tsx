import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { Quote } from '../../api/messages';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { getQuotePreview } from '../../utils/chat/messagePreview';
import { MediaImage } from '../media/MediaImage';
import { Text } from '../ui';

interface QuotePreviewProps {
  quote: Quote;
  lineCount?: number;
  style?: StyleProp<ViewStyle>;
}

export function QuotePreview({ quote, lineCount = 2, style }: QuotePreviewProps) {
  const { t } = useTranslation('chat');
  const styles = useStyles();

  return (
    <View style={[styles.quote, style]}>
      <View style={styles.bar} />
      <View style={styles.texts}>
        <Text variant="caption" weight="medium" tone="accent" numberOfLines={1}>
          {quote.senderName}
        </Text>
        <Text variant="small" tone="secondary" numberOfLines={lineCount}>
          {getQuotePreview(quote, t)}
        </Text>
      </View>
      {quote.attachment?.thumbnailUrl && <MediaImage media={quote.attachment} style={styles.thumbnail} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  quote: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  bar: {
    alignSelf: 'stretch',
    width: sizes.focusBorder,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
  thumbnail: {
    width: spacing.xxl,
    height: spacing.xxl,
    borderRadius: radii.tail,
    backgroundColor: colors.raised,
  },
}));
