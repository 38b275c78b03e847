import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import express from 'express';
import { jwtVerify } from 'jose';

const PROJECT_ID = 'shiftwire-test';

/** Starts a loopback server that speaks Google's OAuth token exchange and FCM HTTP v1. */
export async function startFakeFcm() {
  const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const app = express();
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${(server.address() as { port: number }).port}`;

  const fcm = {
    url,
    serviceAccount: {
      project_id: PROJECT_ID,
      client_email: 'push@shiftwire.invalid',
      private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
      token_uri: `${url}/token`,
    },
    issuedTokenCount: 0,
    /** The messages that were answered with 200. */
    acceptedMessages: [],
    /** Replace it to answer with an error, or to delay the answer. Returning nothing accepts the message. */
    interceptMessage: async (
      _message,
    ): Promise<{ status: number; headers?: object; error?: object } | void> => {},
    async stop() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };

  app.post('/token', express.urlencoded(), async (request, response) => {
    const { payload } = await jwtVerify(request.body.assertion, publicKey, {
      issuer: fcm.serviceAccount.client_email,
      audience: fcm.serviceAccount.token_uri,
    });
    const isValidGrant =
      request.body.grant_type === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      payload.scope === 'https://www.googleapis.com/auth/firebase.messaging';
    if (!isValidGrant) return void response.sendStatus(400);
    response.json({
      access_token: `access-${++fcm.issuedTokenCount}`,
      expires_in: 3599,
      token_type: 'Bearer',
    });
  });

  app.post(
    `/v1/projects/${PROJECT_ID}/messages\\:send`,
    express.json({ limit: 4096 }),
    async (request, response) => {
      if (!request.get('Authorization')?.startsWith('Bearer access-')) return void response.sendStatus(401);
      const failure = await fcm.interceptMessage(request.body.message);
      if (failure)
        return void response
          .status(failure.status)
          .set(failure.headers ?? {})
          .json({ error: failure.error });
      fcm.acceptedMessages.push(request.body.message);
      response.json({ name: `projects/${PROJECT_ID}/messages/${fcm.acceptedMessages.length}` });
    },
  );

  return fcm;
}
