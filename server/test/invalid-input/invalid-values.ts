import fc from 'fast-check';
import type { Target } from './operations.js';

const SEED = 20_270_110;
const GENERATED_VALUE_COUNT = 2;
const NESTING_DEPTH = 5_000;

/** Random four-byte characters, which PostgreSQL cannot compress to fit an index entry. */
function generateText(length: number): string {
  const codePoints = fc.sample(fc.noBias(fc.integer({ min: 0x20000, max: 0x2a6df })), {
    seed: SEED,
    numRuns: length,
  });
  return String.fromCodePoint(...codePoints);
}

/** Values are JSON text, because JavaScript has no value that serializes to some of them. */
const VALUES_FOR_ANY_TYPE = [
  'null',
  '[null]',
  '1e999',
  '"a\\u0000b"',
  '{"__proto__":{"value":1},"constructor":{"value":1}}',
  '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH),
];

const NUMBERS = ['-1', '0.5', '5e-324', '2147483648', '9007199254740991', '1.7e308', '""'];

const STRINGS = [
  '',
  'a\ud800',
  '__proto__',
  `'"\\%_:*&|!(){},$1`,
  generateText(1_000),
  '00000000-0000-0000-0000-000000000000',
  '9999-12-31T23:59:59.999Z',
  '0000-01-01T00:00:00Z',
].map((text) => JSON.stringify(text));

const VALUES_BY_TYPE = {
  string: STRINGS,
  number: NUMBERS,
  integer: NUMBERS,
  boolean: ['true', 'false'],
  array: ['[]'],
  object: ['{}'],
};

function listBoundaryValues({ maxLength, minimum, maximum, enum: members = [] }: Target['schemas'][number]) {
  return [maxLength && generateText(maxLength), minimum, maximum, ...members].filter(
    (value) => value !== undefined,
  );
}

/** Returns JSON texts: the fixed values, the limits of the target's schema, and values generated from `index`. */
export function listInvalidValues(target: Target, index: number): string[] {
  const arbitrary = fc.oneof(fc.string({ unit: 'binary' }), fc.jsonValue({ stringUnit: 'binary' }));
  const generatedValues = fc.sample(arbitrary, { seed: SEED + index, numRuns: GENERATED_VALUE_COUNT });
  const values = [...target.schemas.flatMap(listBoundaryValues), ...generatedValues];
  const valuesForType = target.schemas
    .flatMap(({ type }) => [type].flat())
    .flatMap((type) => VALUES_BY_TYPE[type] ?? []);
  return [...VALUES_FOR_ANY_TYPE, ...valuesForType, ...values.map((value) => JSON.stringify(value))];
}
