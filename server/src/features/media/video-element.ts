/** An MP4 box or a WebM element. `size` includes the header. */
export type VideoElement = { size: number } & (
  { kind: 'container'; headerSize: number } | { kind: 'metadata'; paddingHeader: Buffer } | { kind: 'other' }
);

/** Parses the first bytes of an element that has `remainingBytes` left in its parent. Null if they are invalid. */
export type ElementReader = (header: Buffer, remainingBytes: number) => VideoElement | null;
