import { Text } from 'react-native';

import type { Mention } from '../../api/messages';
import { useMessageActions } from '../../hooks/chat/useMessageActions';
import { createThemedStyles, fontFamilies } from '../../theme';
import { splitText } from '../../utils/chat/textSegments';
import { openLink } from './openLink';

interface InlineTextProps {
  text: string;
  mentions: readonly Mention[];
  /** On the inverse bubble the accent color lacks contrast. */
  isOnInverse?: boolean;
  onLongPress: () => void;
}

/** Text as typed, with tappable links and mentions. It inherits the style of the `Text` around it. */
export function InlineText({ text, mentions, isOnInverse = false, onLongPress }: InlineTextProps) {
  const styles = useStyles();
  const { openMention } = useMessageActions();

  return splitText(text, mentions).map((segment, index) =>
    segment.kind === 'text' ? (
      segment.text
    ) : (
      <Text
        key={index}
        role="link"
        onPress={() => (segment.kind === 'link' ? openLink(segment.url) : openMention(segment.mention))}
        onLongPress={onLongPress}
        style={[styles[segment.kind], !isOnInverse && styles.accent]}
      >
        {segment.text}
      </Text>
    ),
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  link: { textDecorationLine: 'underline' },
  mention: { fontFamily: fontFamilies.medium },
  accent: { color: colors.text.accent },
}));
