import type { Queryable } from '../../database/database.js';
import { createNotFoundError } from '../../http/errors.js';
import { findReadableMessage } from './queries.js';
import type { Message } from './schemas.js';

/** Throws a 404 unless the user can read the message's conversation. */
export async function getReadableMessage(
  database: Queryable,
  userId: string,
  messageId: string,
): Promise<Message> {
  const message = await findReadableMessage(database, userId, messageId);
  if (!message) throw createNotFoundError('Message', messageId);
  return message;
}
