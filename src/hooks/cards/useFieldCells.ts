import { useWindowDimensions, type ViewStyle } from 'react-native';

import type { CardField } from '../../api/cards';
import { useFormatter } from '../../utils/formatter';

const MIN_CELL_WIDTH = 112;
/** Fits half the width of a small phone. */
const MAX_NARROW_TEXT_LENGTH = 11;

/** Returns the style of a field's cell in a wrapping row: two columns, or one for long values and large text. */
export function useFieldCells(): (field: CardField, isWide?: boolean) => ViewStyle {
  const { fontScale } = useWindowDimensions();
  const { formatValue } = useFormatter();

  return (field, isWide = false) => {
    const textLength = formatValue(field.value, { decimalPlaces: field.decimalPlaces }).length;
    const flexBasis = isWide || textLength > MAX_NARROW_TEXT_LENGTH ? '100%' : '40%';
    return { flexGrow: 1, flexShrink: 1, flexBasis, minWidth: MIN_CELL_WIDTH * Math.min(fontScale, 2) };
  };
}
