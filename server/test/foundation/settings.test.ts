import { expect, test } from 'vitest';
import { parseSettings } from '../../src/settings.js';

const parseWithDatabaseUrl = (environment) =>
  parseSettings({ DATABASE_URL: 'postgres://db/shiftwire', ...environment });

test.each([
  ['1', 1],
  [' 2 ', 2],
  ['loopback', ['loopback']],
  ['10.0.0.5, 10.1.0.0/16,fd00::/8', ['10.0.0.5', '10.1.0.0/16', 'fd00::/8']],
])('TRUST_PROXY=%j is accepted', (value, expected) => {
  expect(parseWithDatabaseUrl({ TRUST_PROXY: value }).TRUST_PROXY).toEqual(expected);
});

test.each(['true', '*', '-1', '0.0.0.0/0', 'proxy.example', '10.0.0.5,'])(
  'TRUST_PROXY=%j is refused',
  (value) => {
    expect(() => parseWithDatabaseUrl({ TRUST_PROXY: value })).toThrow(
      'TRUST_PROXY: expected the number of proxies',
    );
  },
);

test.each([
  [{ TLS_CERT_FILE: 'cert.pem' }, 'TLS_KEY_FILE: required when TLS_CERT_FILE is set'],
  [{ TLS_KEY_FILE: 'key.pem' }, 'TLS_CERT_FILE: required when TLS_KEY_FILE is set'],
  [{ S3_ENDPOINT: 'https://s3.example' }, 'S3_BUCKET: required when S3_ENDPOINT is set'],
  [
    { S3_BUCKET: 'media', S3_ACCESS_KEY_ID: 'id' },
    'S3_SECRET_ACCESS_KEY: required when S3_ACCESS_KEY_ID is set',
  ],
])('the incomplete settings %j are refused', (environment, expectedMessage) => {
  expect(() => parseWithDatabaseUrl(environment)).toThrow(expectedMessage);
});

test('an invalid DATABASE_URL is refused without repeating its password', () => {
  expect(() => parseWithDatabaseUrl({ DATABASE_URL: 'mysql://root:hunter2@db/shiftwire' })).toThrow(
    new Error('Invalid settings. DATABASE_URL: expected postgres://user:password@host/database'),
  );
});
