import { StyleSheet, View } from 'react-native';

import type { CardField } from '../../api/cards';
import { maxFontScales, spacing } from '../../theme';
import { getFieldScale, getNumericValue, type FieldTone } from '../../utils/cards/fields';
import { useFormatter } from '../../utils/formatter';
import { Text } from '../ui';
import { fieldTones } from './fieldTones';
import { Gauge } from './Gauge';

interface FieldGaugeProps {
  field: CardField;
  tone: FieldTone;
}

const MAX_WIDTH = 176;
const MAX_LARGE_TEXT_LENGTH = 5;

/** The arc with the value inside it and the ends of its scale below. */
export function FieldGauge({ field, tone }: FieldGaugeProps) {
  const { formatValue, formatNumber } = useFormatter();
  const { min, max, getFraction } = getFieldScale(field);
  const value = getNumericValue(field);
  const text = formatValue(field.value, { decimalPlaces: field.decimalPlaces });
  const captionProps = {
    variant: 'caption',
    numberOfLines: 1,
    maxFontSizeMultiplier: maxFontScales.fixed,
  } as const;

  return (
    <View style={styles.container}>
      <Gauge
        fraction={value === null ? null : getFraction(value)}
        limitFractions={field.alarmRules.map(({ threshold }) => getFraction(threshold))}
        tone={fieldTones[tone].fill}
      >
        <Text
          variant={text.length <= MAX_LARGE_TEXT_LENGTH ? 'reading' : 'small'}
          weight="semibold"
          tone={fieldTones[tone].text}
          align="center"
          maxFontSizeMultiplier={maxFontScales.fixed}
        >
          {text}
        </Text>
      </Gauge>
      <View style={styles.scale}>
        <Text {...captionProps} tone="tertiary" style={styles.end}>
          {formatNumber(min)}
        </Text>
        <Text {...captionProps} tone="secondary" weight="medium" style={styles.unit}>
          {field.unit}
        </Text>
        <Text {...captionProps} tone="tertiary" align="right" style={styles.end}>
          {formatNumber(max)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center', width: '100%', maxWidth: MAX_WIDTH },
  scale: { flexDirection: 'row', gap: spacing.xs, paddingHorizontal: spacing.xs },
  end: { flex: 1 },
  unit: { maxWidth: '50%' },
});
