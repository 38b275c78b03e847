import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Card, CardField, FieldHistory, HistoryRange } from '../../api/cards';
import { opacities, spacing } from '../../theme';
import { getFieldTone, isChartable } from '../../utils/cards/fields';
import { Surface } from '../ui';
import { FieldHistoryChart } from './FieldHistoryChart';
import { FieldReadout } from './FieldReadout';
import { fieldTones } from './fieldTones';

interface FieldPanelProps {
  card: Card;
  field: CardField;
  staleAge: string | undefined;
  sparkline: FieldHistory | undefined;
  range: HistoryRange;
  isChartOpen: boolean;
  onToggleChart: () => void;
  style: StyleProp<ViewStyle>;
}

/** A field in Card detail. Tapping a numeric one opens its chart in place. */
export function FieldPanel({
  card,
  field,
  staleAge,
  sparkline,
  range,
  isChartOpen,
  onToggleChart,
  style,
}: FieldPanelProps) {
  const { t } = useTranslation('cards');
  const readoutProps = { field, staleAge, sparkline, staleAfterSeconds: card.staleAfterSeconds };

  if (card.botId === null || !isChartable(field)) {
    return (
      <Surface style={style}>
        <FieldReadout {...readoutProps} layout="full" />
      </Surface>
    );
  }
  return (
    <Surface isPadded={false} style={style}>
      <Pressable
        role="button"
        aria-expanded={isChartOpen}
        accessibilityHint={t(isChartOpen ? 'chart.hide' : 'chart.show')}
        onPress={onToggleChart}
        style={({ pressed }) => [styles.header, isChartOpen && styles.openHeader, pressed && styles.pressed]}
      >
        <FieldReadout
          {...readoutProps}
          layout={isChartOpen ? 'charted' : 'full'}
          icon={isChartOpen ? 'chevron-up' : 'chevron-down'}
        />
      </Pressable>
      {isChartOpen && (
        <View style={styles.chart}>
          <FieldHistoryChart
            cardId={card.id}
            fieldKey={field.key}
            range={range}
            liveField={field}
            staleAfterSeconds={card.staleAfterSeconds}
            limits={field.alarmRules}
            unit={field.unit}
            decimalPlaces={field.decimalPlaces}
            tone={fieldTones[getFieldTone(field, staleAge !== undefined)].line}
          />
        </View>
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  header: { flexGrow: 1, padding: spacing.lg },
  openHeader: { paddingBottom: spacing.sm },
  pressed: { opacity: opacities.pressed },
  chart: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
