import type { Readable } from 'node:stream';

/** Both ends are inclusive. */
export interface ByteRange {
  start: number;
  end: number;
}

export interface MediaStore {
  /** Resolves once the content of the file at `path` is stored durably. */
  saveFile(key: string, path: string): Promise<void>;
  openStream(key: string, range?: ByteRange): Promise<Readable>;
  /** Succeeds for a key that does not exist. */
  deleteFile(key: string): Promise<void>;
}

export type MediaVariant = 'original' | 'thumbnail';

/** The prefix spreads the files over 256 directories. */
export function getMediaKey(mediaId: string, variant: MediaVariant): string {
  return `${mediaId.slice(0, 2)}/${mediaId}.${variant}`;
}
