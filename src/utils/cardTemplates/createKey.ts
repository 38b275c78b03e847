import { foldText } from '../textSearch';

const MAX_BASE_LENGTH = 40;

/** Derives a name for requests from `label`, such as `oil_temperature`, that is not one of `usedKeys`. */
export function createKey(label: string, usedKeys: string[], fallback: string): string {
  const words = foldText(label).match(/[a-z0-9]+/g);
  const base = words?.join('_').slice(0, MAX_BASE_LENGTH) ?? fallback;
  let key = base;
  for (let suffix = 2; usedKeys.includes(key); suffix++) key = `${base}_${suffix}`;
  return key;
}
