import { StyleSheet, View } from 'react-native';

import type { CardField } from '../../api/cards';
import { spacing, type TextVariant } from '../../theme';
import type { FieldTone } from '../../utils/cards/fields';
import { useFormatter } from '../../utils/formatter';
import { Icon, statusIcons, Text } from '../ui';
import { fieldTones } from './fieldTones';

interface FieldValueProps {
  field: CardField;
  tone: FieldTone;
  /** Replaces the unit, such as "/ 1,800". */
  suffix?: string;
  lineCount?: number;
}

/** A long value shrinks instead of breaking in the middle of a number. */
function getVariant(characterCount: number): TextVariant {
  if (characterCount <= 8) return 'reading';
  return characterCount <= 20 ? 'heading' : 'body';
}

export function FieldValue({ field, tone, suffix, lineCount }: FieldValueProps) {
  const { formatValue } = useFormatter();
  const text = formatValue(field.value, { decimalPlaces: field.decimalPlaces });
  const unit = field.value === null || typeof field.value === 'boolean' ? null : (suffix ?? field.unit);
  const textTone = fieldTones[tone].text;

  return (
    <View style={styles.row}>
      <Text
        variant={getVariant(text.length)}
        weight="semibold"
        tone={textTone}
        numberOfLines={lineCount}
        style={styles.value}
      >
        {text}
        {unit ? <Text variant="small" weight="medium" tone={textTone}>{` ${unit}`}</Text> : null}
      </Text>
      {(field.status === 'critical' || field.status === 'warning') && (
        <Icon name={statusIcons[field.status]} tone={textTone} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minHeight: 30 },
  value: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
