import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import type { Suggestion } from '../../utils/chat/suggestions';
import { Avatar, Text } from '../ui';

interface SuggestionListProps {
  suggestions: readonly Suggestion[];
  onChoose: (suggestion: Suggestion) => void;
}

/** Half a row shows that the list scrolls. */
const VISIBLE_ROW_COUNT = 4.5;

export function SuggestionList({ suggestions, onChoose }: SuggestionListProps) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  if (suggestions.length === 0) return null;

  return (
    <ScrollView aria-label={t('composer.suggestions')} keyboardShouldPersistTaps="always" style={styles.list}>
      {suggestions.map((suggestion) => (
        <Pressable
          key={suggestion.key}
          role="button"
          onPress={() => onChoose(suggestion)}
          style={({ pressed }) => [styles.row, pressed && styles.pressed]}
        >
          <Avatar
            kind={suggestion.kind === 'person' ? 'person' : 'machine'}
            name={suggestion.title}
            size="sm"
          />
          <View style={styles.texts}>
            <Text variant="small" weight="medium" numberOfLines={1}>
              {suggestion.title}
              {suggestion.usage ? (
                <Text variant="small" tone="tertiary">{` ${suggestion.usage}`}</Text>
              ) : null}
            </Text>
            {suggestion.description !== '' && (
              <Text variant="caption" tone="secondary" numberOfLines={2}>
                {suggestion.description}
              </Text>
            )}
          </View>
        </Pressable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Above an open keyboard on a small phone, the list shrinks so that the input stays visible.
  list: {
    flexGrow: 0,
    flexShrink: 1,
    maxHeight: sizes.row * VISIBLE_ROW_COUNT,
    marginHorizontal: spacing.xs,
    borderWidth: sizes.border,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  texts: { flex: 1 },
  pressed: { backgroundColor: colors.raised },
}));
