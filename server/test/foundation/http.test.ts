import { expect, test } from 'vitest';
import { anonymousClient, createAdmin } from '../support/fixtures.js';

const admin = await createAdmin();

test('invalid input names the parameter and the value', async () => {
  const response = await admin.post('/ecosystems', { name: 'L3' });

  expect(response.status).toBe(400);
  expect(response.body.error.message).toBe('name: expected 3 to 60 characters (value: "L3")');
});

test.each(['Line\u00003', 'Line \ud800'])(
  'text that PostgreSQL cannot store is refused: %j',
  async (name) => {
    const response = await admin.post('/ecosystems', { name });

    expect(response.body.error.message).toBe('name: contains a NUL character or an unpaired surrogate');
  },
);

test('malformed JSON gets a 400', async () => {
  const response = await admin.post('/ecosystems').type('json').send('{"name":');

  expect(response.body.error).toEqual({
    code: 'invalid_input',
    message: 'The body is not valid JSON or form data',
  });
});

test('JSON without its content type gets a 415 that names the header', async () => {
  const response = await admin.post('/ecosystems').type('form').send('{"name":"Line 3"}');

  expect(response.status).toBe(415);
  expect(response.body.error.message).toContain('Content-Type');
});

test('an oversized body gets a 413 that names the limit', async () => {
  const response = await admin.post('/ecosystems', { name: 'x'.repeat(300_000) });

  expect(response.status).toBe(413);
  expect(response.body.error.message).toContain('256 KB');
});

test('a secret in a parameter is not echoed', async () => {
  const response = await admin.get(`/bots/${admin.token}`);

  expect(response.body.error.message).toBe('ID "[secret]" was not found');
});

test('the readiness route reports a reachable database', async () => {
  expect((await anonymousClient.get('/health/ready')).body).toEqual({ status: 'ok' });
});

test('the OpenAPI document is served', async () => {
  expect((await anonymousClient.get('/openapi.json')).body.paths['/auth/login'].post.operationId).toBe(
    'signIn',
  );
});
