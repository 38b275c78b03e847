import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Card, HistoryRange } from '../../api/cards';
import { useFieldCells } from '../../hooks/cards/useFieldCells';
import { useSparklines } from '../../hooks/cards/useSparklines';
import { useStaleAge } from '../../hooks/cards/useStaleAge';
import { spacing } from '../../theme';
import { selectInitialChartKeys } from '../../utils/cards/fields';
import { FieldPanel } from './FieldPanel';

interface FieldPanelsProps {
  card: Card;
  range: HistoryRange;
  nowMs: number;
}

export function FieldPanels({ card, range, nowMs }: FieldPanelsProps) {
  const sparklines = useSparklines(card);
  const getStaleAge = useStaleAge(card.staleAfterSeconds, nowMs);
  const getCellStyle = useFieldCells();
  const [openKeys, setOpenKeys] = useState(() => selectInitialChartKeys(card.fields));

  function toggleChart(key: string) {
    setOpenKeys(openKeys.includes(key) ? openKeys.filter((openKey) => openKey !== key) : [...openKeys, key]);
  }

  return (
    <View style={styles.grid}>
      {card.fields.map((field) => (
        <FieldPanel
          key={field.key}
          card={card}
          field={field}
          staleAge={getStaleAge(field)}
          sparkline={sparklines?.find(({ fieldKey }) => fieldKey === field.key)}
          range={range}
          isChartOpen={openKeys.includes(field.key)}
          onToggleChart={() => toggleChart(field.key)}
          style={getCellStyle(field, openKeys.includes(field.key))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md } });
