import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createLoopbackCertificate } from '../support/certificates.js';
import { connectSocket, createClient } from '../support/clients.js';
import { createAdmin } from '../support/fixtures.js';
import { startTestServer } from '../support/test-server.js';

async function createCertificateFiles() {
  const directory = await mkdtemp(join(tmpdir(), 'shiftwire-tls-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const settings = { TLS_CERT_FILE: join(directory, 'cert.pem'), TLS_KEY_FILE: join(directory, 'key.pem') };
  const { cert, key } = await createLoopbackCertificate();
  await writeFile(settings.TLS_CERT_FILE, cert);
  await writeFile(settings.TLS_KEY_FILE, key);
  return { settings, cert };
}

async function startTlsServer() {
  const { settings, cert } = await createCertificateFiles();
  const server = await startTestServer(settings);
  const url = server.url.replace('http:', 'https:');
  const getStatus = (ca: string) =>
    createClient(url)
      .get('/health/live')
      .ca(ca)
      .then((response) => response.status);
  return { settings, cert, url, getStatus, logLines: server.logLines };
}

test('requests and sockets are served over TLS', async () => {
  const { url, cert, getStatus } = await startTlsServer();
  const admin = await createAdmin();

  const connection = await connectSocket(url, admin.token, { ca: cert });

  expect(connection.socket.connected).toBe(true);
  expect(await getStatus(cert)).toBe(200);
});

test('a renewed certificate is served without a restart, once its key has been replaced too', async () => {
  const { settings, cert, getStatus, logLines } = await startTlsServer();
  const renewed = await createLoopbackCertificate();

  await writeFile(settings.TLS_CERT_FILE, renewed.cert);
  await expect.poll(() => logLines.join()).toContain('Keeping the previous TLS certificate');
  expect(await getStatus(cert)).toBe(200);
  await writeFile(settings.TLS_KEY_FILE, renewed.key);

  await expect.poll(() => getStatus(renewed.cert)).toBe(200);
});

test('a key that does not match the certificate stops the start and names both files', async () => {
  const { settings } = await createCertificateFiles();
  await writeFile(settings.TLS_KEY_FILE, (await createLoopbackCertificate()).key);

  await expect(startTestServer(settings)).rejects.toThrow(
    `Cannot load TLS_CERT_FILE "${settings.TLS_CERT_FILE}" with TLS_KEY_FILE "${settings.TLS_KEY_FILE}"`,
  );
});
