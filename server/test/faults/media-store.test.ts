import { rm, writeFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { createClient, getBody } from '../support/clients.js';
import { postMedia, uploadImage } from '../support/media.js';
import { createDeployment } from './support/deployment.js';
import { retryUntilAccepted } from './support/requests.js';
import { startSeaweedFs } from './support/seaweedfs.js';
import { startTcpProxy } from './support/tcp-proxy.js';
import {
  createVideo,
  hashContent,
  listUploadedFiles,
  MEGABYTE,
  startPartialUpload,
} from './support/uploads.js';

async function createS3Deployment(serverCount: number) {
  const store = await startSeaweedFs();
  const proxy = await startTcpProxy(store.port);
  const deployment = await createDeployment({ serverCount, settings: store.getSettings(proxy.port) });
  return { ...deployment, store, proxy };
}

test('a 200 MB video in S3 is served by the other server, whole and by range', async () => {
  const { servers, ecosystemId, operator } = await createS3Deployment(2);
  const video = createVideo(200 * MEGABYTE);

  const media = await retryUntilAccepted(() => postMedia(operator, ecosystemId, video));

  const download = () =>
    createClient(servers[1].url, operator.token).get(media.url).maxResponseSize(Infinity);
  expect(hashContent(await getBody(download()))).toBe(hashContent(video));
  expect(await getBody(download().set('Range', 'bytes=1000-1099'))).toEqual(video.subarray(1000, 1100));
});

test('an image that was never attached is deleted from S3 with its thumbnail', async () => {
  const { store, postgres, ecosystemId, operator } = await createS3Deployment(1);
  await uploadImage(operator, ecosystemId);
  expect(await store.listMediaKeys()).toHaveLength(2);

  await postgres.queryRows(
    `update media set created_at = created_at - interval '8 days';
     select graphile_worker.add_job('delete_unattached_media')`,
  );

  await expect.poll(store.listMediaKeys).toEqual([]);
});

test.each(['resetConnections', 'dropPackets'])(
  'while the network to S3 fails (%s), uploads answer 503 and alarms work; afterwards media works again',
  async (failure) => {
    const deployment = await createS3Deployment(2);
    const { proxy, ecosystemId, operator, bot } = deployment;
    const image = await uploadImage(operator, ecosystemId);

    proxy[failure]();

    const responses = await Promise.all([
      postMedia(operator, ecosystemId, createVideo(MEGABYTE)),
      operator.get(image.url),
      bot.post('/bot/alarms', { severity: 'critical' }),
    ]);
    expect(responses.map((response) => response.body.error?.code)).toEqual([
      'media_store_unavailable',
      'media_store_unavailable',
      undefined,
    ]);
    expect(await listUploadedFiles(deployment)).toEqual([]);
    proxy.recover();
    expect((await operator.get(image.url)).status).toBe(200);
  },
);

test('while the media directory cannot be written, uploads answer 503; afterwards they succeed', async () => {
  const { environment, ecosystemId, operator } = await createDeployment();
  const uploadVideo = () => postMedia(operator, ecosystemId, createVideo(MEGABYTE));

  await writeFile(environment.MEDIA_DIRECTORY, 'a file in the place of the directory');

  expect((await uploadVideo()).status).toBe(503);
  await rm(environment.MEDIA_DIRECTORY);
  expect((await uploadVideo()).status).toBe(201);
});

test('an upload that does not fit into the temporary directory answers 503, so that the app retries it', async () => {
  const deployment = await createDeployment({ serverCount: 1 });
  const limitedServer = await deployment.startServer({}, 'ulimit -f 100;');
  const operator = createClient(limitedServer.url, deployment.operator.token);

  const response = await postMedia(operator, deployment.ecosystemId, createVideo(MEGABYTE));

  expect(response.body.error.code).toBe('media_store_unavailable');
  expect(await listUploadedFiles(deployment)).toEqual([]);
});

test('an aborted upload leaves no file and no row', async () => {
  const deployment = await createDeployment();
  const upload = await startPartialUpload(deployment);

  upload.destroy();

  await expect.poll(() => listUploadedFiles(deployment)).toEqual([]);
  expect(await deployment.postgres.queryRows('select id from media')).toEqual([]);
});
