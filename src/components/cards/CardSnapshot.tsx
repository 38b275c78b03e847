import type { CardField } from '../../api/cards';
import { FieldGrid } from './FieldGrid';

interface CardSnapshotProps {
  fields: CardField[];
}

/** A card's values at one moment. A snapshot has no history, so a trend shows as a plain value. */
export function CardSnapshot({ fields }: CardSnapshotProps) {
  return (
    <FieldGrid
      fields={fields.map((field) =>
        field.displayType === 'trend' ? { ...field, displayType: 'value' } : field,
      )}
    />
  );
}
