import type { Transaction } from '../../database/transaction.js';
import { ApiError } from '../../http/errors.js';
import {
  deleteMediaLink,
  insertMediaLinks,
  lockUploadedMedia,
  type MediaOwner,
  type MediaUploader,
} from './queries.js';
import type { Media } from './schemas.js';

/**
 * Makes the uploader's own media visible to whoever can read `owner`, and returns it in the order of
 * `mediaIds`. Throws `media_not_found` for media of another uploader or ecosystem, and for deleted media.
 */
export async function attachMedia(
  transaction: Transaction,
  uploader: MediaUploader,
  mediaIds: string[],
  owner: MediaOwner,
): Promise<Media[]> {
  if (mediaIds.length === 0) return [];
  const uploadedMedia = await lockUploadedMedia(transaction, uploader, mediaIds);
  const orderedMedia = mediaIds.map((mediaId) => {
    const media = uploadedMedia.find(({ id }) => id === mediaId);
    if (!media) throw new ApiError('media_not_found', `Media "${mediaId}" was not found`, { mediaId });
    return media;
  });
  await insertMediaLinks(transaction, mediaIds, owner);
  return orderedMedia;
}

/** Media without any remaining owner is deleted by the retention job. */
export function detachMedia(transaction: Transaction, mediaId: string, owner: MediaOwner): Promise<void> {
  return deleteMediaLink(transaction, mediaId, owner);
}
