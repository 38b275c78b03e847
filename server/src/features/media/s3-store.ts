import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { DeleteObjectCommand, GetObjectCommand, PutObjectCommand, S3Client } from '@aws-sdk/client-s3';
import type { Settings } from '../../settings.js';
import type { MediaStore } from './store.js';

const CONNECTION_TIMEOUT_MS = 5_000;
/** An upload takes as long as its size demands, so only inactivity ends it: before the app's limit of 60 s. */
const UPLOAD_TIMEOUTS = { socketTimeout: 30_000 };
/** Limits each of the SDK's three attempts until the headers arrive, so that a video player can pause a download. */
const RESPONSE_TIMEOUTS = { requestTimeout: 5_000, throwOnRequestTimeout: true };

function createS3Client(settings: Settings, timeouts: typeof UPLOAD_TIMEOUTS | typeof RESPONSE_TIMEOUTS) {
  const { S3_ENDPOINT, S3_REGION, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY } = settings;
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
      ...timeouts,
      httpAgent: agentOptions,
      httpsAgent: agentOptions,
    },
  });
}

export function createS3Store(bucket: string, settings: Settings): MediaStore {
  const uploadClient = createS3Client(settings, UPLOAD_TIMEOUTS);
  const client = createS3Client(settings, RESPONSE_TIMEOUTS);

  return {
    async saveFile(key, path) {
      const { size } = await stat(path);
      const body = createReadStream(path);
      const command = new PutObjectCommand({ Bucket: bucket, Key: key, Body: body, ContentLength: size });
      // After a failure the SDK leaves the stream, and so the file descriptor, open.
      await uploadClient.send(command).finally(() => body.destroy());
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
