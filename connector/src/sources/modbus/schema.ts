import { z } from 'zod';
import { actionSchema, listBoundaryValues, type WriteValue } from '../../config/action-schema.js';
import { scalingShape, serialPortShape } from '../../config/common-schemas.js';
import { tagSchema } from '../../config/tag-schema.js';
import { removeScaling } from '../scaling.js';
import { encodeWords, NUMERIC_DATA_TYPES } from './register-codec.js';
import { isBitTable, parseRegisterNumber } from './register-number.js';

const REGISTER_NUMBER_HINT = 'holding register address 0 is 40001, input register address 0 is 30001';

const pollingShape = {
  pollIntervalSeconds: z.number().min(0.05).default(1),
  requestTimeoutSeconds: z.number().positive().max(10).default(2),
};

export const modbusTcpConnectionSchema = z.strictObject({
  host: z.string().trim().min(1),
  port: z.int().min(1).max(65_535).default(502),
  unitId: z.int().min(0).max(255).default(1),
  ...pollingShape,
});

// Unit 0 is the broadcast address of a serial bus: every device on it would execute a write.
export const modbusRtuConnectionSchema = z.strictObject({
  ...serialPortShape,
  unitId: z.int().min(1).max(247).default(1),
  ...pollingShape,
});

const locationSchema = z.strictObject({
  register: z.int().transform((registerNumber, context) => {
    const register = parseRegisterNumber(registerNumber);
    if (register) return register;
    context.addIssue(`expected a register number as manuals print it (${REGISTER_NUMBER_HINT})`);
    return z.NEVER;
  }),
  dataType: z.enum([...NUMERIC_DATA_TYPES, 'boolean']).default('uint16'),
  wordOrder: z.enum(['high-first', 'low-first']).default('high-first'),
});

/** Without this check, a zero-based address such as 100 would silently address a coil. */
function checkTable({ register, dataType }: z.infer<typeof locationSchema>, context: z.RefinementCtx): void {
  if (isBitTable(register.table) === (dataType === 'boolean')) return;
  const message = isBitTable(register.table)
    ? `this number is a coil or discrete input, which needs dataType: boolean (${REGISTER_NUMBER_HINT})`
    : 'expected a coil or discrete input for dataType boolean; use bit for one bit of a register';
  context.addIssue({ code: 'custom', path: ['register'], message });
}

export const modbusTagSchema = tagSchema
  .extend({ ...locationSchema.shape, bit: z.int().min(0).max(15).optional() })
  .superRefine(checkTable)
  .refine(({ bit, dataType }) => bit === undefined || dataType === 'uint16', {
    path: ['bit'],
    error: 'expected dataType uint16 together with bit',
  });

const writeTargetSchema = locationSchema
  .extend(scalingShape)
  .superRefine(checkTable)
  .refine(({ register }) => register.table === 'coil' || register.table === 'holdingRegister', {
    path: ['register'],
    error: 'expected a coil or a holding register; inputs are read-only',
  });

export const modbusActionSchema = actionSchema
  .extend({ write: writeTargetSchema })
  .superRefine((action, context) => {
    for (const value of listBoundaryValues(action)) {
      if (encodeWriteValue(value, action.write) !== null) continue;
      const { dataType, scale } = action.write;
      const message = `expected a type that holds ${value} at scale ${scale}, but ${dataType} does not`;
      context.addIssue({ code: 'custom', path: ['write', 'dataType'], message });
    }
  });

export type ModbusTag = z.infer<typeof modbusTagSchema>;
export type ModbusWriteTarget = z.infer<typeof writeTargetSchema>;

/** Returns the coil state or the register words for `value`, or null if `target` cannot hold it. */
export function encodeWriteValue(value: WriteValue, target: ModbusWriteTarget): boolean | number[] | null {
  if (target.dataType === 'boolean') return typeof value === 'boolean' ? value : null;
  if (typeof value === 'boolean') return null;
  return encodeWords(removeScaling(value, target), target.dataType, target.wordOrder);
}
