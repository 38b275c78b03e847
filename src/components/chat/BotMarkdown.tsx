import Markdown, { MarkdownIt, type RenderRules } from '@ronradtke/react-native-markdown-display';
import { Text, type TextStyle } from 'react-native';

import type { Mention } from '../../api/messages';
import { createThemedStyles, fontFamilies, radii, sizes, spacing, typography } from '../../theme';
import { isOpenableUrl } from '../../utils/chat/textSegments';
import { InlineText } from './InlineText';
import { openLink } from './openLink';

interface BotMarkdownProps {
  body: string;
  mentions: readonly Mention[];
  onLongPress: () => void;
}

// No HTML, and no images, which would make the phone fetch a URL that a bot chose.
const parser = MarkdownIt({ html: false }).disable(['image', 'code', 'lheading']);
parser.validateLink = isOpenableUrl;

export function BotMarkdown({ body, mentions, onLongPress }: BotMarkdownProps) {
  const styles = useStyles();

  const rules: RenderRules = {
    text: (node, _children, parents, _styles, inheritedStyle: TextStyle) => (
      <Text key={node.key} style={inheritedStyle}>
        {parents.some(({ type }) => type === 'link') ? (
          node.content
        ) : (
          <InlineText text={node.content} mentions={mentions} onLongPress={onLongPress} />
        )}
      </Text>
    ),
    link: (node, children) => (
      <Text
        key={node.key}
        role="link"
        onPress={() => openLink(String(node.attributes.href))}
        onLongPress={onLongPress}
      >
        {children}
      </Text>
    ),
  };

  return (
    <Markdown markdownit={parser} rules={rules} style={styles} mergeStyle={false}>
      {body}
    </Markdown>
  );
}

const useStyles = createThemedStyles(({ colors }) => {
  const heading = { fontFamily: fontFamilies.semibold };
  const listMarker = { minWidth: spacing.lg, marginRight: spacing.xs };
  const cell = { flex: 1, padding: spacing.sm, ...typography.small };
  return {
    body: { ...typography.body, color: colors.text.primary, gap: spacing.sm },
    paragraph: {},
    heading1: typography.heading,
    heading2: typography.heading,
    heading3: heading,
    heading4: heading,
    heading5: heading,
    heading6: heading,
    strong: heading,
    link: { color: colors.text.accent, textDecorationLine: 'underline' },
    hr: { height: sizes.border, backgroundColor: colors.border },
    blockquote: { paddingLeft: spacing.md, borderLeftWidth: sizes.focusBorder, borderColor: colors.border },
    bullet_list_icon: { ...listMarker, textAlign: 'center' },
    ordered_list_icon: listMarker,
    code_inline: {
      fontFamily: fontFamilies.monospace,
      fontSize: typography.small.fontSize,
      backgroundColor: colors.raised,
    },
    fence: {
      ...typography.code,
      padding: spacing.md,
      borderRadius: radii.control,
      backgroundColor: colors.surface,
      overflow: 'hidden',
    },
    table: { borderTopWidth: sizes.border, borderColor: colors.border },
    tr: { flexDirection: 'row', borderBottomWidth: sizes.border, borderColor: colors.border },
    th: { ...cell, ...heading },
    td: cell,
  };
});
