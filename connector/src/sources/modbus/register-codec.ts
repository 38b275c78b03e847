import { roundFloat32 } from '../scaling.js';

export const NUMERIC_DATA_TYPES = ['uint16', 'int16', 'uint32', 'int32', 'float32', 'float64'] as const;
type NumericDataType = (typeof NUMERIC_DATA_TYPES)[number];
type WordOrder = 'high-first' | 'low-first';

const CODECS = {
  uint16: { wordCount: 1, isInteger: true, read: 'getUint16', write: 'setUint16' },
  int16: { wordCount: 1, isInteger: true, read: 'getInt16', write: 'setInt16' },
  uint32: { wordCount: 2, isInteger: true, read: 'getUint32', write: 'setUint32' },
  int32: { wordCount: 2, isInteger: true, read: 'getInt32', write: 'setInt32' },
  float32: { wordCount: 2, isInteger: false, read: 'getFloat32', write: 'setFloat32' },
  float64: { wordCount: 4, isInteger: false, read: 'getFloat64', write: 'setFloat64' },
} as const;
const BYTES_PER_WORD = 2;

export function getWordCount(dataType: NumericDataType | 'boolean'): number {
  return dataType === 'boolean' ? 1 : CODECS[dataType].wordCount;
}

export function decodeWords(words: number[], dataType: NumericDataType, wordOrder: WordOrder): number {
  const view = new DataView(new ArrayBuffer(words.length * BYTES_PER_WORD));
  orderWords(words, wordOrder).forEach((word, index) => view.setUint16(index * BYTES_PER_WORD, word));
  const value = view[CODECS[dataType].read](0);
  return dataType === 'float32' ? roundFloat32(value) : value;
}

/** Returns null if `dataType` cannot hold `value`. */
export function encodeWords(value: number, dataType: NumericDataType, wordOrder: WordOrder): number[] | null {
  const { wordCount, isInteger, read, write } = CODECS[dataType];
  const view = new DataView(new ArrayBuffer(wordCount * BYTES_PER_WORD));
  view[write](0, value);
  const storedValue = view[read](0);
  if (isInteger ? storedValue !== value : !Number.isFinite(storedValue)) return null;
  const words = Array.from({ length: wordCount }, (_, index) => view.getUint16(index * BYTES_PER_WORD));
  return orderWords(words, wordOrder);
}

function orderWords(words: number[], wordOrder: WordOrder): number[] {
  return wordOrder === 'high-first' ? words : words.toReversed();
}
