import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { DeleteObjectCommand, GetObjectCommand, PutObjectCommand, S3Client } from '@aws-sdk/client-s3';
import type { Settings } from '../../settings.js';
import type { MediaStore } from './store.js';

const CONNECTION_TIMEOUT_MS = 5_000;
/** Below the 60 s after which the app abandons an upload that makes no progress. */
const INACTIVITY_TIMEOUT_MS = 30_000;

function createS3Client({ S3_ENDPOINT, S3_REGION, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY }: Settings) {
  // With the SDK's default of 50 sockets, paused video downloads would block every other request.
  const agentOptions = { keepAlive: true, maxSockets: Infinity };
  return new S3Client({
    endpoint: S3_ENDPOINT,
    region: S3_REGION,
    // Self-hosted stores rarely have a DNS name for each bucket.
    forcePathStyle: S3_ENDPOINT !== undefined,
    // Without keys, the SDK uses the role of the instance or container.
    credentials:
      S3_ACCESS_KEY_ID && S3_SECRET_ACCESS_KEY
        ? { accessKeyId: S3_ACCESS_KEY_ID, secretAccessKey: S3_SECRET_ACCESS_KEY }
        : undefined,
    // Many S3-compatible stores reject the checksum trailers that the SDK sends by default.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      socketTimeout: INACTIVITY_TIMEOUT_MS,
      httpAgent: agentOptions,
      httpsAgent: agentOptions,
    },
  });
}

export function createS3Store(bucket: string, settings: Settings): MediaStore {
  const client = createS3Client(settings);

  return {
    async saveFile(key, path) {
      const { size } = await stat(path);
      const body = createReadStream(path);
      const command = new PutObjectCommand({ Bucket: bucket, Key: key, Body: body, ContentLength: size });
      // After a failure the SDK leaves the stream, and so the file descriptor, open.
      await client.send(command).finally(() => body.destroy());
    },
    async openStream(key, range) {
      const Range = range && `bytes=${range.start}-${range.end}`;
      const { Body } = await client.send(new GetObjectCommand({ Bucket: bucket, Key: key, Range }));
      if (!(Body instanceof Readable)) throw new Error(`The S3 response for key "${key}" has no body`);
      return Body;
    },
    async deleteFile(key) {
      await client.send(new DeleteObjectCommand({ Bucket: bucket, Key: key }));
    },
  };
}
