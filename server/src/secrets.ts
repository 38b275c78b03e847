import { createHash, randomBytes } from 'node:crypto';

export const BOT_SECRET_PREFIX = 'swb_';
export const SESSION_TOKEN_PREFIX = 'swu_';

const PREFIX_PATTERN = `(${BOT_SECRET_PREFIX}|${SESSION_TOKEN_PREFIX})`;
const WHOLE_SECRET_PATTERN = new RegExp(`${PREFIX_PATTERN}[\\w-]{43}`, 'g');
const PARTIAL_SECRET_PATTERN = new RegExp(`${PREFIX_PATTERN}[\\w-]{8,}`, 'g');

/** Returns `prefix` followed by 256 random bits. */
export function generateSecret(prefix: string): string {
  return prefix + randomBytes(32).toString('base64url');
}

export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('hex');
}

/** Removes bot secrets and session tokens, and their beginnings, from log lines and error messages. */
export function redactSecrets(text: string): string {
  return text.replace(PARTIAL_SECRET_PATTERN, '[secret]');
}

/** For users' and bots' own text, in which a name such as "swb_temperature" must stay as it is. */
export function redactWholeSecrets(text: string): string {
  return text.replace(WHOLE_SECRET_PATTERN, '[secret]');
}
