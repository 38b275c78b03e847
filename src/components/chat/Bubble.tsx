import type { Mention } from '../../api/messages';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Text } from '../ui';
import { InlineText } from './InlineText';
import { LongPressArea } from './LongPressArea';

interface BubbleProps {
  body: string;
  mentions?: readonly Mention[];
  variant: 'own' | 'queued' | 'other';
  onLongPress: () => void;
}

export function Bubble({ body, mentions = [], variant, onLongPress }: BubbleProps) {
  const styles = useStyles();
  if (body === '') return null;
  const isOnInverse = variant !== 'other';

  return (
    <LongPressArea
      body={body}
      mentions={mentions}
      onLongPress={onLongPress}
      style={[styles.bubble, styles[variant]]}
    >
      <Text tone={isOnInverse ? 'onInverse' : 'primary'}>
        <InlineText text={body} mentions={mentions} isOnInverse={isOnInverse} onLongPress={onLongPress} />
      </Text>
    </LongPressArea>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + spacing.xxs,
    borderRadius: radii.bubble,
  },
  own: { borderBottomRightRadius: radii.tail, backgroundColor: colors.inverse },
  queued: { borderBottomRightRadius: radii.tail, backgroundColor: colors.text.secondary },
  other: { borderBottomLeftRadius: radii.tail, backgroundColor: colors.raised },
}));
