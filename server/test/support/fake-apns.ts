import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createSecureServer } from 'node:http2';
import { json } from 'node:stream/consumers';
import { jwtVerify } from 'jose';
import { createLoopbackCertificate } from './certificates.js';

/** Starts a loopback HTTP/2 server that speaks the APNs provider API with token authentication. */
export async function startFakeApns() {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const certificate = await createLoopbackCertificate();
  const server = createSecureServer(certificate).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as { port: number };

  const apns = {
    providerOptions: {
      token: { key: privateKey.export({ type: 'pkcs8', format: 'pem' }), keyId: 'KEY123', teamId: 'TEAM123' },
      address: '127.0.0.1',
      port,
      ca: [certificate.cert],
    },
    requests: [],
    /** Set it to answer with an error. */
    failure: null as { status: number; reason: string } | null,
    stop: () => void server.close(),
  };

  server.on('request', async (request, response) => {
    await jwtVerify(request.headers.authorization.replace('bearer ', ''), publicKey, { issuer: 'TEAM123' });
    apns.requests.push({ headers: request.headers, payload: await json(request) });
    response
      .writeHead(apns.failure?.status ?? 200)
      .end(apns.failure ? JSON.stringify({ reason: apns.failure.reason }) : '');
  });

  return apns;
}
