export type RegisterTable = 'coil' | 'discreteInput' | 'inputRegister' | 'holdingRegister';

export interface RegisterAddress {
  table: RegisterTable;
  /** Zero-based, as sent on the wire. */
  address: number;
}

const NUMBER_RANGES: { table: RegisterTable; first: number; last: number }[] = [
  { table: 'coil', first: 1, last: 9999 },
  { table: 'discreteInput', first: 10_001, last: 19_999 },
  { table: 'inputRegister', first: 30_001, last: 39_999 },
  { table: 'holdingRegister', first: 40_001, last: 49_999 },
  { table: 'discreteInput', first: 100_001, last: 165_536 },
  { table: 'inputRegister', first: 300_001, last: 365_536 },
  { table: 'holdingRegister', first: 400_001, last: 465_536 },
];

/** Converts a register number as manuals print it: 40001 is holding register address 0. */
export function parseRegisterNumber(registerNumber: number): RegisterAddress | null {
  const range = NUMBER_RANGES.find(({ first, last }) => registerNumber >= first && registerNumber <= last);
  return range ? { table: range.table, address: registerNumber - range.first } : null;
}

export function isBitTable(table: RegisterTable): boolean {
  return table === 'coil' || table === 'discreteInput';
}
