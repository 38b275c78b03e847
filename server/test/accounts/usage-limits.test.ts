import { expect, test } from 'vitest';
import { getBody } from '../support/clients.js';
import { createEcosystemFixture, signInAgain } from '../support/fixtures.js';
import { createIsoMediaFile, postMedia } from '../support/media.js';
import { startTestServer } from '../support/test-server.js';
import { advanceTime, DAY_MS, MINUTE_MS } from '../support/time.js';

const WRITE_LIMIT = 5;
const UPLOAD_LIMIT_MEGABYTES = 256;
const video = createIsoMediaFile('mp42', 600_000);
const server = await startTestServer({
  USER_WRITE_LIMIT_PER_MINUTE: `${WRITE_LIMIT}`,
  UPLOAD_LIMIT_MEGABYTES_PER_DAY: `${UPLOAD_LIMIT_MEGABYTES}`,
});

function patchLocale(user) {
  return user.patch('/me', { locale: 'de' });
}

/** The operator has used up the general write limit. */
async function createWriteLimitFixture() {
  const fixture = await createEcosystemFixture(server);
  for (let index = 0; index < WRITE_LIMIT; index++) await getBody(patchLocale(fixture.operator));
  return fixture;
}

/** The operator and the bot have 1 MB of their upload limits left, which holds one `video`. */
async function createUploadLimitFixture() {
  const fixture = await createEcosystemFixture(server);
  const { operator, bot, ecosystemId } = fixture;
  for (const key of [`user:${operator.id}`, `bot:${bot.id}`]) {
    await server.context.uploadLimiter.penalty(key, (UPLOAD_LIMIT_MEGABYTES - 1) * 1_024);
  }
  return { ...fixture, postVideo: (user = operator) => postMedia(user, ecosystemId, video) };
}

test('a write past the limit gets a 429 that names it, on every device of the user', async () => {
  const { operator } = await createWriteLimitFixture();

  const response = await patchLocale(await signInAgain(operator));

  expect(response).toMatchObject({
    status: 429,
    headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
    body: { error: { message: 'Rate limit exceeded: 5 general writes a minute per user' } },
  });
});

test('a user at the write limit can still read, acknowledge an alarm and sign out', async () => {
  const { operator, bot } = await createWriteLimitFixture();
  const alarm = await getBody(bot.post('/bot/alarms', { severity: 'warning' }));

  const responses = [
    await operator.get('/me'),
    await operator.post(`/alarms/${alarm.id}/ack`),
    await operator.post('/auth/logout'),
  ];

  expect(responses.map(({ status }) => status)).toEqual([200, 200, 204]);
});

test("one user's writes do not limit another user", async () => {
  const { supervisor } = await createWriteLimitFixture();

  expect((await patchLocale(supervisor)).status).toBe(200);
});

test('writes are accepted again after a minute', async () => {
  const { operator } = await createWriteLimitFixture();

  advanceTime(MINUTE_MS);

  expect((await patchLocale(operator)).status).toBe(200);
});

test('an upload past the daily limit gets a 429 that names it', async () => {
  const { postVideo } = await createUploadLimitFixture();
  await getBody(postVideo());

  expect(await postVideo()).toMatchObject({
    status: 429,
    headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
    body: {
      error: { code: 'upload_limit_reached', message: 'file: exceeds the limit of 256 MB a day per user' },
    },
  });
});

test("a bot's parallel uploads cannot exceed the daily limit together", async () => {
  const { bot } = await createUploadLimitFixture();

  const responses = await Promise.all([1, 2].map(() => bot.post('/bot/media').attach('file', video, 'clip')));

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 429]);
});

test('a failed upload does not count against the daily limit', async () => {
  const { operator, ecosystemId, postVideo } = await createUploadLimitFixture();

  await postMedia(operator, ecosystemId, Buffer.alloc(video.length));

  expect((await postVideo()).status).toBe(201);
});

test("one user's uploads do not limit another user", async () => {
  const { supervisor, postVideo } = await createUploadLimitFixture();

  await getBody(postVideo());

  expect((await postVideo(supervisor)).status).toBe(201);
});

test('uploads are accepted again after a day', async () => {
  const { postVideo } = await createUploadLimitFixture();
  await getBody(postVideo());

  advanceTime(DAY_MS);

  expect((await postVideo()).status).toBe(201);
});
