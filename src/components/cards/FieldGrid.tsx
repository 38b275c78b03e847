import { StyleSheet, View } from 'react-native';

import type { CardField, FieldHistory } from '../../api/cards';
import { useFieldCells } from '../../hooks/cards/useFieldCells';
import { spacing } from '../../theme';
import { FieldReadout } from './FieldReadout';

interface FieldGridProps {
  fields: CardField[];
  sparklines?: FieldHistory[];
  staleAfterSeconds?: number;
  getStaleAge?: (field: CardField) => string | undefined;
}

/** Fields in their compact layout. */
export function FieldGrid({ fields, sparklines, staleAfterSeconds, getStaleAge }: FieldGridProps) {
  // Three columns would leave the fourth field alone in its row.
  const getCellStyle = useFieldCells(fields.length === 4 ? 2 : 3);
  if (fields.length === 0) return null;

  return (
    <View style={styles.grid}>
      {fields.map((field) => (
        <View key={field.key} style={getCellStyle(field)}>
          <FieldReadout
            field={field}
            layout="compact"
            staleAge={getStaleAge?.(field)}
            sparkline={sparklines?.find(({ fieldKey }) => fieldKey === field.key)}
            staleAfterSeconds={staleAfterSeconds}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.md },
});
