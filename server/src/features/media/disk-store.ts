import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, open, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { MediaStore } from './store.js';

export function createDiskStore(directory: string): MediaStore {
  return {
    async saveFile(key, path) {
      const targetPath = join(directory, key);
      await mkdir(dirname(targetPath), { recursive: true });
      await pipeline(createReadStream(path), createWriteStream(targetPath, { flush: true, mode: 0o640 }));
    },
    async openStream(key, range) {
      const file = await open(join(directory, key));
      return file.createReadStream(range);
    },
    deleteFile: (key) => rm(join(directory, key), { force: true }),
  };
}
