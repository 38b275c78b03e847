import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import type { CardWithAccess } from '../../api/cards';
import { useCardActions } from '../../hooks/cards/useCardActions';
import { useLiveness } from '../../hooks/cards/useLiveness';
import { useSparklines } from '../../hooks/cards/useSparklines';
import { useStaleAge } from '../../hooks/cards/useStaleAge';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNow } from '../../hooks/useNow';
import { opacities, spacing } from '../../theme';
import { selectCompactFields } from '../../utils/cards/fields';
import { MediaTile } from '../media/MediaTile';
import { Icon, Surface, Text } from '../ui';
import { CardActionBar } from './CardActionBar';
import { CardTitleRow } from './CardTitleRow';
import { FieldGrid } from './FieldGrid';

interface CompactCardProps {
  card: CardWithAccess;
  onLongPress?: () => void;
}

export function CompactCard({ card, onLongPress }: CompactCardProps) {
  const { t } = useTranslation('cards');
  const navigation = useAppNavigation();
  const nowMs = useNow();
  const liveness = useLiveness(card, nowMs);
  const sparklines = useSparklines(card);
  const getStaleAge = useStaleAge(card.staleAfterSeconds, nowMs);
  const actionsState = useCardActions(card, liveness === 'botRevoked', nowMs);
  const fields = selectCompactFields(card.fields);
  const hiddenFieldCount = card.fields.length - fields.length;

  return (
    <Surface isPadded={false} testID="card">
      {card.media && <MediaTile media={card.media} onLongPress={onLongPress} style={styles.media} />}
      <Pressable
        role="button"
        accessibilityHint={t('openHint')}
        onPress={() => navigation.navigate('CardDetail', { cardId: card.id })}
        onLongPress={onLongPress}
        style={({ pressed }) => [styles.content, pressed && styles.pressed]}
      >
        <CardTitleRow title={card.title} liveness={liveness} />
        <FieldGrid
          fields={fields}
          sparklines={sparklines}
          staleAfterSeconds={card.staleAfterSeconds}
          getStaleAge={getStaleAge}
        />
        {hiddenFieldCount > 0 && (
          <View style={styles.moreRow}>
            <Text variant="small" tone="secondary">
              {t('moreFields', { count: hiddenFieldCount })}
            </Text>
            <Icon name="chevron-forward" size="sm" tone="secondary" />
          </View>
        )}
      </Pressable>
      <CardActionBar
        state={actionsState}
        botName={card.botName}
        nowMs={nowMs}
        size="regular"
        style={styles.actions}
      />
    </Surface>
  );
}

const styles = StyleSheet.create({
  media: { aspectRatio: 16 / 9, borderRadius: 0 },
  content: { gap: spacing.md, padding: spacing.lg },
  pressed: { opacity: opacities.pressed },
  moreRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  actions: { marginTop: -spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
