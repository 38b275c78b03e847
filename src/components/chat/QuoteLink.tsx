import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import type { Quote } from '../../api/messages';
import { useMessageActions } from '../../hooks/chat/useMessageActions';
import { createThemedStyles, opacities, radii, sizes, spacing } from '../../theme';
import { QuotePreview } from './QuotePreview';

/** The quote above a reply, which jumps to the original. */
export function QuoteLink({ quote }: { quote: Quote }) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const { showMessage } = useMessageActions();

  return (
    <Pressable
      role="button"
      accessibilityHint={t('message.showOriginal', { name: quote.senderName })}
      onPress={() => showMessage(quote.messageId)}
      style={({ pressed }) => [styles.link, pressed && styles.pressed]}
    >
      <QuotePreview quote={quote} />
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  link: {
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: sizes.border,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  pressed: { opacity: opacities.pressed },
}));
