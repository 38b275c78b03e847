import type { VideoElement } from './video-element.js';

const CONTAINER_TYPES = ['moov', 'trak', 'mdia'];
const METADATA_TYPES = [
  // User data, with the location in `©xyz` or `loci`.
  'udta',
  // QuickTime keys such as `com.apple.quicktime.location.ISO6709`.
  'meta',
  // XMP and other vendor data.
  'uuid',
  // Samsung's trailer.
  'sefd',
  // Padding, in which an editor may have left the previous `moov`.
  'free',
  'skip',
];
const SIZE_TO_END = 0;
const SIZE_IN_64_BITS = 1;

/** Reads a box of ISO/IEC 14496-12, the format of MP4, MOV and 3GP. */
export function readMp4Element(header: Buffer, remainingBytes: number): VideoElement | null {
  const sizeField = header.readUInt32BE(0);
  const type = header.toString('latin1', 4, 8);
  const headerSize = sizeField === SIZE_IN_64_BITS ? 16 : 8;
  const declaredSize = sizeField === SIZE_IN_64_BITS ? Number(header.readBigUInt64BE(8)) : sizeField;
  const size = sizeField === SIZE_TO_END ? remainingBytes : Math.min(declaredSize, remainingBytes);
  if (size < headerSize) return null;

  if (CONTAINER_TYPES.includes(type)) return { kind: 'container', size, headerSize };
  if (!METADATA_TYPES.includes(type)) return { kind: 'other', size };
  const paddingHeader = Buffer.from(header.subarray(0, headerSize));
  paddingHeader.write('free', 4);
  return { kind: 'metadata', size, paddingHeader };
}
