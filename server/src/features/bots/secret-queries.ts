import type { Queryable } from '../../database/database.js';
import { BOT_IDENTITY_COLUMNS } from './queries.js';
import type { Bot, BotIdentity } from './schemas.js';

export interface SecretOwner extends BotIdentity, Pick<Bot, 'status' | 'isOnline'> {
  isSecretExpired: boolean;
}

/** Returns the owner of each hash, in the order of `secretHashes`. */
export async function findSecretOwners(database: Queryable, secretHashes: readonly string[]) {
  const owners = await database.queryRows<SecretOwner & { hash: string }>(
    `select hash, ${BOT_IDENTITY_COLUMNS}, status, is_online as "isOnline",
            secret_hash <> hash and previous_secret_expires_at <= $2 as "isSecretExpired"
     from json_array_elements_text($1) as hash,
          lateral (select * from bots where hash in (secret_hash, previous_secret_hash) limit 1) as bot`,
    [JSON.stringify(secretHashes), new Date()],
  );
  const ownersByHash = new Map(owners.map(({ hash, ...owner }) => [hash, owner]));
  return secretHashes.map((hash) => ownersByHash.get(hash));
}

export async function replaceSecretHash(
  database: Queryable,
  botId: string,
  secretHash: string,
  previousSecretExpiresAt: Date,
): Promise<void> {
  await database.execute(
    `update bots set secret_hash = $2, previous_secret_hash = secret_hash, previous_secret_expires_at = $3
     where id = $1`,
    [botId, secretHash, previousSecretExpiresAt],
  );
}
