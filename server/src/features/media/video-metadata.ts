import { type FileHandle, open } from 'node:fs/promises';
import { ApiError } from '../../http/errors.js';
import { readMp4Element } from './mp4-elements.js';
import type { ElementReader } from './video-element.js';
import { readWebmElement } from './webm-elements.js';

const MAX_HEADER_BYTES = 16;
/**
 * Bounds the work for a crafted file. A recording has a few elements, about two per second if it is fragmented,
 * or one per frame if it is a WebM stream with clusters of unknown size.
 */
const MAX_ELEMENT_COUNT = 100_000;
const ZERO_CHUNK = Buffer.alloc(65_536);

async function writeZeros(file: FileHandle, start: number, end: number): Promise<void> {
  for (let offset = start; offset < end; offset += ZERO_CHUNK.length) {
    await file.write(ZERO_CHUNK, 0, Math.min(ZERO_CHUNK.length, end - offset), offset);
  }
}

async function eraseMetadataElements(file: FileHandle, readElement: ElementReader): Promise<void> {
  const ranges = [{ start: 0, end: (await file.stat()).size }];
  let elementCount = 0;
  // The loop also visits the ranges that it appends.
  for (const { start, end } of ranges) {
    for (let offset = start; offset < end;) {
      if (++elementCount > MAX_ELEMENT_COUNT) {
        throw new ApiError(
          'media_unsupported',
          `file: the video has more than ${MAX_ELEMENT_COUNT} elements`,
        );
      }
      const { buffer } = await file.read(Buffer.alloc(MAX_HEADER_BYTES), { position: offset });
      const element = readElement(buffer, end - offset);
      if (!element) break;

      const elementEnd = Math.min(offset + element.size, end);
      if (element.kind === 'container') ranges.push({ start: offset + element.headerSize, end: elementEnd });
      if (element.kind === 'metadata') {
        await writeZeros(file, offset, elementEnd);
        await file.write(element.paddingHeader, 0, element.paddingHeader.length, offset);
      }
      offset = elementEnd;
    }
  }
}

/**
 * Overwrites the video's metadata, the location included, with padding of the same size. Every other byte keeps
 * its offset, so unlike a remuxer this handles any codec and reads only element headers.
 */
export async function eraseVideoMetadata(path: string, mime: string): Promise<void> {
  const file = await open(path, 'r+');
  try {
    await eraseMetadataElements(file, mime === 'video/webm' ? readWebmElement : readMp4Element);
  } finally {
    await file.close();
  }
}
