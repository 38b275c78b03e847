import { randomUUID } from 'node:crypto';
import argon2 from 'argon2';

/** The argon2id parameters of the OWASP Password Storage Cheat Sheet. */
const HASH_OPTIONS = { type: argon2.argon2id, memoryCost: 19_456, timeCost: 2, parallelism: 1 } as const;

let dummyHash: Promise<string> | undefined;

export function hashPassword(password: string): Promise<string> {
  return argon2.hash(password, HASH_OPTIONS);
}

/** Takes as long without a hash as with one, so that timing does not reveal whether an account exists. */
export async function verifyPassword(hash: string | null | undefined, password: string): Promise<boolean> {
  dummyHash ??= hashPassword(randomUUID());
  return argon2.verify(hash ?? (await dummyHash), password);
}
