import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { CreateBucketCommand, ListObjectsV2Command, PutObjectCommand, S3Client } from '@aws-sdk/client-s3';
import { onTestFinished } from 'vitest';
import { createTemporaryDirectory, findFreePort, startProcess } from './processes.js';

const BUCKET = 'media';
const ACCESS_KEY = 'shiftwire';
const SECRET_KEY = 'secret-of-the-fault-tests';

/** Starts SeaweedFS on loopback with an empty bucket. */
export async function startSeaweedFs() {
  const directory = await createTemporaryDirectory();
  const credentials = [{ accessKey: ACCESS_KEY, secretKey: SECRET_KEY }];
  const identity = { name: 'shiftwire', credentials, actions: ['Admin', 'Read', 'List', 'Write'] };
  await writeFile(join(directory, 's3.json'), JSON.stringify({ identities: [identity] }));

  const port = await findFreePort();
  const options = [
    ...['-ip=127.0.0.1', '-ip.bind=127.0.0.1', '-master.telemetry=false', `-dir=${directory}`],
    ...['-master.volumeSizeLimitMB=512', '-volume.max=20', '-volume.minFreeSpace=0'],
    ...['-s3', '-s3.config=s3.json', `-s3.port=${port}`, '-s3.port.iceberg=0'],
    ...['-s3.localSocket=s3.sock', '-filer.localSocket=filer.sock'],
  ];
  for (const service of ['master', 'volume', 'filer'])
    options.push(`-${service}.port=${await findFreePort()}`);
  for (const service of ['master', 'volume', 'filer', 's3']) {
    const grpcPort = await findFreePort();
    options.push(`-${service}.port.grpc=${grpcPort}`);
    // SeaweedFS creates this socket at a fixed path and leaves it behind when it is killed.
    onTestFinished(() => rm(`/tmp/seaweedfs-${service}-grpc-${grpcPort}.sock`, { force: true }));
  }

  const client = new S3Client({
    endpoint: `http://127.0.0.1:${port}`,
    region: 'us-east-1',
    forcePathStyle: true,
    credentials: { accessKeyId: ACCESS_KEY, secretAccessKey: SECRET_KEY },
  });
  await startProcess(process.env.WEED_PATH ?? 'weed', ['server', ...options], {
    cwd: directory,
    env: { PATH: process.env.PATH, AWS_EC2_METADATA_DISABLED: 'true' },
    // The S3 port answers before a volume can take writes.
    async assertReady() {
      await client.send(new CreateBucketCommand({ Bucket: BUCKET })).catch((error) => {
        if (!error.name.startsWith('BucketAlready')) throw error;
      });
      await client.send(new PutObjectCommand({ Bucket: BUCKET, Key: 'ready', Body: 'ready' }));
    },
  });

  return {
    port,
    /** The server's settings for reaching the bucket through `endpointPort`. */
    getSettings: (endpointPort = port) => ({
      S3_ENDPOINT: `http://127.0.0.1:${endpointPort}`,
      S3_BUCKET: BUCKET,
      S3_ACCESS_KEY_ID: ACCESS_KEY,
      S3_SECRET_ACCESS_KEY: SECRET_KEY,
    }),
    async listMediaKeys() {
      const { Contents } = await client.send(new ListObjectsV2Command({ Bucket: BUCKET }));
      return Contents.map(({ Key }) => Key).filter((key) => key !== 'ready');
    },
  };
}
