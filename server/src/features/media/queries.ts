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

export async function deleteMediaLink(database: Queryable, mediaId: string, owner: MediaOwner) {
  await database.execute(
    'delete from media_links where media_id = $1 and owner_type = $2 and owner_id = $3',
    [mediaId, owner.type, owner.id],
  );
}

export interface NewMedia extends Pick<Media, 'id' | 'mime'> {
  byteCount: number;
  width?: number;
  height?: number;
  hasThumbnail: boolean;
}

export function insertMedia(database: Queryable, uploader: MediaUploader, media: NewMedia): Promise<Media> {
  return database.queryRow<Media>(
    `insert into media (id, ecosystem_id, uploader_type, uploader_id, mime, byte_count, width, height,
                        has_thumbnail, created_at)
     values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
     returning ${MEDIA_COLUMNS}`,
    [
      media.id,
      uploader.ecosystemId,
      uploader.type,
      uploader.id,
      media.mime,
      media.byteCount,
      media.width,
      media.height,
      media.hasThumbnail,
      new Date(),
    ],
  );
}

export function findReadableMedia(database: Queryable, userId: string, mediaId: string) {
  return database.queryOptionalRow<{ mime: string; byteCount: number; hasThumbnail: boolean }>(
    `select mime, byte_count as "byteCount", has_thumbnail as "hasThumbnail"
     from media
     join memberships m on m.ecosystem_id = media.ecosystem_id and m.user_id = $1
     where media.id = $2
       and ((uploader_type = 'user' and uploader_id = $1)
            or exists (select from media_links link
                       where link.media_id = media.id
                         and case link.owner_type
                           when 'conversation' then exists (
                             select from conversation_readers where conversation_id = link.owner_id and user_id = $1)
                           when 'card' then exists (
                             select from card_readers where card_id = link.owner_id and user_id = $1)
                           when 'run' then exists (
                             select from run_readers where run_id = link.owner_id and user_id = $1)
                         end))`,
    [userId, mediaId],
  );
}

export async function lockUnattachedMedia(transaction: Queryable, createdBefore: Date, limit: number) {
  const rows = await transaction.queryRows<{ id: string }>(
    `select id
     from media
     where created_at < $1 and not exists (select from media_links where media_id = media.id)
     limit $2
     for update skip locked`,
    [createdBefore, limit],
  );
  return rows.map((row) => row.id);
}

export async function deleteMediaRows(database: Queryable, mediaIds: string[]): Promise<void> {
  await database.execute('delete from media where id = any ($1)', [mediaIds]);
}
