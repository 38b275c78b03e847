import { createHash, randomBytes } from 'node:crypto';

export const BOT_SECRET_PREFIX = 'swb_';
export const SESSION_TOKEN_PREFIX = 'swu_';

const SECRET_PATTERN = new RegExp(`(${BOT_SECRET_PREFIX}|${SESSION_TOKEN_PREFIX})[\\w-]{8,}`, 'g');

/** Returns `prefix` followed by 256 random bits. */
export function generateSecret(prefix: string): string {
  return prefix + randomBytes(32).toString('base64url');
}

export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('hex');
}

/** Removes bot secrets and session tokens from text that is logged, stored or echoed in an error. */
export function redactSecrets(text: string): string {
  return text.replace(SECRET_PATTERN, '[secret]');
}
