import { expect, test } from 'vitest';
import { runTransaction } from '../../src/database/transaction.js';
import { attachMedia } from '../../src/features/media/attachment.js';
import { deleteUnattachedMedia } from '../../src/features/media/retention.js';
import { getMediaKey } from '../../src/features/media/store.js';
import { getBody } from '../support/clients.js';
import { createEcosystemFixture } from '../support/fixtures.js';
import { createIsoMediaFile, postMedia, uploadImage } from '../support/media.js';
import { testServer } from '../support/test-server.js';
import { advanceTime, DAY_MS } from '../support/time.js';

const { context } = testServer;

async function createUpload({ isAttached }) {
  const fixture = await createEcosystemFixture();
  const { operator, ecosystemId, bot } = fixture;
  const media = await uploadImage(operator, ecosystemId);
  const uploader = { ecosystemId, type: 'user', id: operator.id } as const;
  const owner = { type: 'conversation', id: bot.conversationId } as const;
  if (isAttached)
    await runTransaction(context, (transaction) => attachMedia(transaction, uploader, [media.id], owner));
  return { ...fixture, media };
}

async function requestVideoRange(range) {
  const { operator, ecosystemId } = await createEcosystemFixture();
  const media = await getBody(postMedia(operator, ecosystemId, createIsoMediaFile('mp42', 1_000)));
  return operator.get(media.url).set('Range', range);
}

test('unattached media is hidden from other members', async () => {
  const { supervisor, media } = await createUpload({ isAttached: false });

  expect((await supervisor.get(media.url)).status).toBe(404);
  expect((await supervisor.get(media.thumbnailUrl)).status).toBe(404);
});

test("attached media is visible to the conversation's readers and is not cacheable", async () => {
  const { supervisor, media } = await createUpload({ isAttached: true });

  const response = await supervisor.get(media.url);

  expect(response.headers).toMatchObject({ 'content-type': 'image/jpeg', 'cache-control': 'no-store' });
});

test('a removed member can no longer download their own upload', async () => {
  const { admin, operator, ecosystemId, media } = await createUpload({ isAttached: true });

  await admin.delete(`/ecosystems/${ecosystemId}/members/${operator.id}`);

  expect((await operator.get(media.url)).status).toBe(404);
});

test('a Range request gets exactly those bytes', async () => {
  const response = await requestVideoRange('bytes=4-7');

  expect([response.status, response.headers['content-range']]).toEqual([206, 'bytes 4-7/1000']);
  expect(response.body.toString()).toBe('ftyp');
});

test('a Range beyond the end gets a 416', async () => {
  const response = await requestVideoRange('bytes=1000-');

  expect([response.status, response.headers['content-range']]).toEqual([416, 'bytes */1000']);
});

test('an upload that was never attached is deleted after 7 days', async () => {
  const { operator, media } = await createUpload({ isAttached: false });
  advanceTime(7 * DAY_MS + 1);

  await deleteUnattachedMedia(context);

  expect((await operator.get(media.url)).status).toBe(404);
  await expect(context.mediaStore.openStream(getMediaKey(media.id, 'original'))).rejects.toThrow('ENOENT');
});

test('attached media is kept by the clean-up', async () => {
  const { operator, media } = await createUpload({ isAttached: true });
  advanceTime(8 * DAY_MS);

  await deleteUnattachedMedia(context);

  expect((await operator.get(media.url)).status).toBe(200);
});
