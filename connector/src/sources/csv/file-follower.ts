import { createHash } from 'node:crypto';
import { type FileHandle, open } from 'node:fs/promises';

const FINGERPRINT_BYTE_COUNT = 1024;

interface FileListener {
  /** The file is new, or was replaced, truncated or rewritten. Its content follows from the first byte. */
  onRestart(): void;
  onData(chunk: Buffer): void;
}

/** Returns a function that passes the bytes added since its last call to `listener`. */
export function createFileFollower(filePath: string, listener: FileListener) {
  let previous: { inode: number; size: number; modifiedAt: number; fingerprint: string } | null = null;

  /** Inode and size miss a file that was rewritten in place, so the bytes at both ends are compared too. */
  async function getFingerprint(file: FileHandle, size: number): Promise<string> {
    const length = Math.min(size, FINGERPRINT_BYTE_COUNT);
    const hash = createHash('sha256');
    for (const position of [0, size - length]) {
      hash.update((await file.read(Buffer.alloc(length), 0, length, position)).buffer);
    }
    return hash.digest('hex');
  }

  return async function readChanges(): Promise<{ hasChanged: boolean; modifiedAt: number }> {
    const file = await open(filePath);
    try {
      const { ino: inode, size, mtimeMs: modifiedAt } = await file.stat();
      const isUnchanged = previous?.size === size && previous.modifiedAt === modifiedAt;
      if (isUnchanged && previous?.inode === inode) return { hasChanged: false, modifiedAt };

      const start =
        previous?.inode === inode &&
        size > previous.size &&
        previous.fingerprint === (await getFingerprint(file, previous.size))
          ? previous.size
          : 0;
      previous = { inode, size, modifiedAt, fingerprint: await getFingerprint(file, size) };
      if (start === 0) listener.onRestart();
      if (size > start) {
        const chunks: AsyncIterable<Buffer> = file.createReadStream({
          start,
          end: size - 1,
          autoClose: false,
        });
        for await (const chunk of chunks) listener.onData(chunk);
      }
      return { hasChanged: true, modifiedAt };
    } finally {
      await file.close();
    }
  };
}
