import type { VideoElement } from './video-element.js';

const SEGMENT_ID = '18538067';
const TAGS_ID = '1254c367';
const VOID_ID = 0xec;
const MAX_ID_BYTES = 4;
const MAX_SIZE_BYTES = 8;
/** The ID, then a size of eight bytes. */
const VOID_HEADER_BYTES = 9;

/** The leading zero bits of a variable-length integer give the number of its further bytes. */
function getIntegerLength(firstByte: number): number {
  return Math.clz32(firstByte) - 23;
}

/** Returns null for the reserved value "unknown", which live recordings use. */
function parseSize(bytes: Buffer): number | null {
  const valueMask = (1n << BigInt(7 * bytes.length)) - 1n;
  const size = BigInt(`0x${bytes.toString('hex')}`) & valueMask;
  return size === valueMask ? null : Number(size);
}

function createVoidHeader(size: number): Buffer {
  const header = Buffer.alloc(VOID_HEADER_BYTES, VOID_ID);
  header.writeBigUInt64BE((1n << 56n) | BigInt(size - VOID_HEADER_BYTES), 1);
  return header;
}

/** Reads an EBML element (RFC 8794). The location is a tag. */
export function readWebmElement(header: Buffer, remainingBytes: number): VideoElement | null {
  const idLength = getIntegerLength(header.readUInt8(0));
  const sizeLength = getIntegerLength(header.readUInt8(idLength));
  const headerSize = idLength + sizeLength;
  if (idLength > MAX_ID_BYTES || sizeLength > MAX_SIZE_BYTES) return null;

  const id = header.toString('hex', 0, idLength);
  // The children of an element of unknown size are read as its siblings.
  const contentSize = parseSize(header.subarray(idLength, headerSize)) ?? 0;
  const size = Math.min(headerSize + contentSize, remainingBytes);
  if (id === SEGMENT_ID) return { kind: 'container', size, headerSize };
  if (id !== TAGS_ID || size < headerSize + VOID_HEADER_BYTES) return { kind: 'other', size };

  // The element itself stays, because the file's index refers to it.
  const paddingHeader = Buffer.concat([header.subarray(0, headerSize), createVoidHeader(size - headerSize)]);
  return { kind: 'metadata', size, paddingHeader };
}
