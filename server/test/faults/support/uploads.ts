import { createHash, randomFillSync } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { expect } from 'vitest';
import { createIsoMediaFile } from '../../support/media.js';

export const MEGABYTE = 1_048_576;

export function createVideo(byteCount: number): Buffer {
  const headerLength = 100;
  return randomFillSync(createIsoMediaFile('mp42', byteCount), headerLength);
}

export function hashContent(content: Buffer): string {
  return createHash('sha256').update(content).digest('hex');
}

export async function listUploadedFiles({ environment }): Promise<string[]> {
  return readdir(environment.TMPDIR, { recursive: true });
}

/** Sends the first megabyte of a larger upload, and resolves once the server is writing it to a file. */
export async function startPartialUpload(deployment) {
  const { servers, operator, ecosystemId } = deployment;
  const upload = request(`${servers[0].url}/media?ecosystemId=${ecosystemId}`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${operator.token}`,
      'Content-Type': 'multipart/form-data; boundary=boundary',
      'Content-Length': 10 * MEGABYTE,
    },
  });
  upload.on('error', () => upload.destroy());
  upload.write('--boundary\r\nContent-Disposition: form-data; name="file"; filename="video.mp4"\r\n\r\n');
  upload.write(createVideo(MEGABYTE));
  // The upload's directory and the file in it.
  await expect.poll(() => listUploadedFiles(deployment)).toHaveLength(2);
  return upload;
}
