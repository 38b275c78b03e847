import { z } from 'zod';
import { redactSecrets } from '../secrets.js';
import { ApiError } from './errors.js';

const MAX_NESTING_DEPTH = 16;
const MAX_REPORTED_ISSUES = 5;
const MAX_QUOTED_LENGTH = 60;
const CONFIDENTIAL_PARAMETER_PATTERN = /password|inviteCode|token/i;

type Path = PropertyKey[];

/** Builds the 400 for one parameter. `details.issues` lets a form show each message beside its field. */
export function createInputError(path: string, message: string): ApiError {
  return new ApiError('invalid_input', `${path}: ${message}`, { issues: [{ path, message }] });
}

function isStorableText(text: string): boolean {
  return text.isWellFormed() && !text.includes('\0');
}

/** PostgreSQL stores neither NUL nor unpaired surrogates. */
function assertStorable(value: unknown, path: Path, inputName: string): void {
  const createError = (message: string) => createInputError(z.core.toDotPath(path) || inputName, message);
  if (typeof value === 'string' && !isStorableText(value)) {
    throw createError('contains a NUL character or an unpaired surrogate');
  }
  if (typeof value !== 'object' || value === null) return;
  if (path.length >= MAX_NESTING_DEPTH)
    throw createError(`is nested deeper than ${MAX_NESTING_DEPTH} levels`);

  for (const [key, child] of Object.entries(value)) {
    if (!isStorableText(key)) throw createError('has a key with a NUL character or an unpaired surrogate');
    assertStorable(child, [...path, Array.isArray(value) ? Number(key) : key], inputName);
  }
}

function quoteInput(path: string, input: unknown): string {
  const isPrimitive = typeof input !== 'object' && input !== undefined;
  if (!isPrimitive || CONFIDENTIAL_PARAMETER_PATTERN.test(path)) return '';
  return ` (value: ${redactSecrets(JSON.stringify(input)).slice(0, MAX_QUOTED_LENGTH).toWellFormed()})`;
}

/** Returns the parsed input, or throws a 400 that names each invalid parameter and its value. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown, inputName: string): Output {
  assertStorable(input, [], inputName);
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return result.data;

  const issues = result.error.issues.slice(0, MAX_REPORTED_ISSUES).map((issue) => {
    const path = z.core.toDotPath(issue.path) || inputName;
    return { path, message: issue.message + quoteInput(path, issue.input) };
  });
  const message = issues.map((issue) => `${issue.path}: ${issue.message}`).join('; ');
  throw new ApiError('invalid_input', message, { issues });
}
