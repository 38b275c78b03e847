import type { Queryable } from '../../database/database.js';
import type { Media } from './schemas.js';

export interface MediaUploader {
  ecosystemId: string;
  type: 'user' | 'bot';
  id: string;
}

export interface MediaOwner {
  type: 'conversation' | 'card' | 'run';
  id: string;
}

const MEDIA_COLUMNS = `
  id, '/media/' || id as url, case when has_thumbnail then '/media/' || id || '/thumbnail' end as "thumbnailUrl",
  mime, width, height`;

/** Locks the rows, so that the clean-up of unattached media cannot delete them before the commit. */
export function lockUploadedMedia(transaction: Queryable, uploader: MediaUploader, mediaIds: string[]) {
  return transaction.queryRows<Media>(
    `select ${MEDIA_COLUMNS}
     from media
     where id = any ($1) and ecosystem_id = $2 and uploader_type = $3 and uploader_id = $4
     for key share`,
    [mediaIds, uploader.ecosystemId, uploader.type, uploader.id],
  );
}

export async function insertMediaLinks(database: Queryable, mediaIds: string[], owner: MediaOwner) {
  await database.execute(
    `insert into media_links (media_id, owner_type, owner_id)
     select unnest($1::uuid[]), $2, $3
     on conflict do nothing`,
    [mediaIds, owner.type, owner.id],
  );
}
