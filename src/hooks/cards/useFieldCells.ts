import { useWindowDimensions, type ViewStyle } from 'react-native';

import type { CardField } from '../../api/cards';
import { sizes } from '../../theme';
import { useFormatter } from '../../utils/formatter';

const MIN_CELL_WIDTH = 112;
/** Fits half the width of a small phone. */
const MAX_NARROW_TEXT_LENGTH = 11;
/** With the gaps between them, two cells fit a row on a phone and three on a tablet. */
const CELL_BASES = {
  phone: { narrow: '40%', long: '100%' },
  tablet: { narrow: '28%', long: '56%' },
} as const;

/** Returns the style of a field's cell in a wrapping row. Long values and large text take more of the row. */
export function useFieldCells(
  maxColumnCount: 2 | 3 = 3,
): (field: CardField, isFullWidth?: boolean) => ViewStyle {
  const { width, fontScale } = useWindowDimensions();
  const { formatValue } = useFormatter();
  const bases = CELL_BASES[width >= sizes.maxContentWidth && maxColumnCount === 3 ? 'tablet' : 'phone'];

  return (field, isFullWidth = false) => {
    const textLength = formatValue(field.value, { decimalPlaces: field.decimalPlaces }).length;
    const basis = textLength > MAX_NARROW_TEXT_LENGTH ? bases.long : bases.narrow;
    return {
      flexGrow: 1,
      flexShrink: 1,
      flexBasis: isFullWidth ? '100%' : basis,
      minWidth: MIN_CELL_WIDTH * Math.min(fontScale, 2),
    };
  };
}
