interface Scaling {
  scale: number;
  offset: number;
}

/** Binary floating point turns 823 × 0.1 into 82.30000000000001, which is past a threshold of 82.3. */
const SIGNIFICANT_DIGIT_COUNT = 12;
const FLOAT32_SIGNIFICANT_DIGIT_COUNT = 7;

const roundToSignificantDigits = (value: number) => Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT));

export function applyScaling(rawValue: number, { scale, offset }: Scaling): number {
  if (scale === 1 && offset === 0) return rawValue;
  return roundToSignificantDigits(roundToSignificantDigits(rawValue * scale) + offset);
}

export function removeScaling(value: number, { scale, offset }: Scaling): number {
  return roundToSignificantDigits((value - offset) / scale);
}

/** Returns 80.1 for the 32-bit float that widens to 80.0999984741211. */
export function roundFloat32(value: number): number {
  return Number.isInteger(value) ? value : Number(value.toPrecision(FLOAT32_SIGNIFICANT_DIGIT_COUNT));
}
