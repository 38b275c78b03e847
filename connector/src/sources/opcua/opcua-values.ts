import { DataType, type DataValue, type VariantOptions } from 'node-opcua-client';
import type { WriteValue } from '../../config/action-schema.js';
import { roundFloat32 } from '../scaling.js';
import type { Sample } from '../source.js';
import type { ConfiguredNodeId } from './schema.js';

const INTEGER_RANGES = new Map([
  [DataType.SByte, { min: -(2 ** 7), max: 2 ** 7 - 1 }],
  [DataType.Byte, { min: 0, max: 2 ** 8 - 1 }],
  [DataType.Int16, { min: -(2 ** 15), max: 2 ** 15 - 1 }],
  [DataType.UInt16, { min: 0, max: 2 ** 16 - 1 }],
  [DataType.Int32, { min: -(2 ** 31), max: 2 ** 31 - 1 }],
  [DataType.UInt32, { min: 0, max: 2 ** 32 - 1 }],
]);

export function resolveNamespace(
  { namespaceUri, identifier }: ConfiguredNodeId,
  namespaces: string[],
): string {
  const index = namespaceUri === undefined ? 0 : namespaces.indexOf(namespaceUri);
  if (index < 0)
    throw new Error(`The server has no namespace ${namespaceUri}; it has ${namespaces.join(', ')}`);
  return `ns=${index};${identifier}`;
}

/** A failed sensor keeps its last value, with a Bad or Uncertain status. */
export function convertDataValue(tagKey: string, { statusCode, value: variant }: DataValue): Sample {
  if (!statusCode.isGoodish()) return { tagKey, failureReason: `the server reports ${statusCode.name}` };

  const value: unknown = variant.value;
  const isInt64 = variant.dataType === DataType.Int64 || variant.dataType === DataType.UInt64;
  if (isInt64 && Array.isArray(value) && typeof value[0] === 'number') {
    // node-opcua represents a 64-bit integer as [high word, low word].
    const highWord = variant.dataType === DataType.Int64 ? value[0] | 0 : value[0];
    return { tagKey, value: highWord * 2 ** 32 + Number(value[1]) };
  }
  if (typeof value === 'number') {
    return { tagKey, value: variant.dataType === DataType.Float ? roundFloat32(value) : value };
  }
  if (typeof value === 'string' || typeof value === 'boolean') return { tagKey, value };
  return { tagKey, failureReason: `the ${DataType[variant.dataType]} is not one number, string or boolean` };
}

/** Returns null if a variable of `dataType` cannot hold `value`. */
export function createVariant(value: WriteValue, dataType: DataType): VariantOptions | null {
  if (typeof value === 'boolean') return dataType === DataType.Boolean ? { dataType, value } : null;
  if (dataType === DataType.Float || dataType === DataType.Double) return { dataType, value };
  const range = INTEGER_RANGES.get(dataType);
  const isInRange = range && Number.isInteger(value) && value >= range.min && value <= range.max;
  return isInRange ? { dataType, value } : null;
}
