import type { ServerContext } from '../../context.js';
import { runTransaction } from '../../database/transaction.js';
import { deleteMediaRows, lockUnattachedMedia } from './queries.js';
import { getMediaKey } from './store.js';

const UNATTACHED_LIFETIME_MS = 7 * 24 * 3_600_000;
const BATCH_SIZE = 100;

function deleteUnattachedBatch(context: ServerContext): Promise<number> {
  return runTransaction(context, async (transaction) => {
    const createdBefore = new Date(Date.now() - UNATTACHED_LIFETIME_MS);
    const mediaIds = await lockUnattachedMedia(transaction, createdBefore, BATCH_SIZE);
    // The rows go first: the foreign key of a link that committed meanwhile then keeps the files.
    await deleteMediaRows(transaction, mediaIds);
    const keys = mediaIds.flatMap((id) => [getMediaKey(id, 'original'), getMediaKey(id, 'thumbnail')]);
    await Promise.all(keys.map((key) => context.mediaStore.deleteFile(key)));
    return mediaIds.length;
  });
}

export async function deleteUnattachedMedia(context: ServerContext): Promise<void> {
  let deletedCount;
  do deletedCount = await deleteUnattachedBatch(context);
  while (deletedCount === BATCH_SIZE);
}
