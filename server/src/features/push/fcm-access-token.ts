import { importPKCS8, SignJWT } from 'jose';
import { z } from 'zod';
import { PUSH_REQUEST_TIMEOUT_MS } from './sender.js';

const MESSAGING_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const EXPIRY_MARGIN_MS = 60_000;

export const serviceAccountSchema = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string(),
  token_uri: z.url(),
});
export type ServiceAccount = z.output<typeof serviceAccountSchema>;

const tokenResponseSchema = z.object({ access_token: z.string(), expires_in: z.number() });

async function requestAccessToken(account: ServiceAccount) {
  const assertion = await new SignJWT({ scope: MESSAGING_SCOPE })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(account.client_email)
    .setAudience(account.token_uri)
    .setIssuedAt()
    .setExpirationTime('1h')
    .sign(await importPKCS8(account.private_key, 'RS256'));
  const response = await fetch(account.token_uri, {
    method: 'POST',
    body: new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion }),
    signal: AbortSignal.timeout(PUSH_REQUEST_TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`The FCM token endpoint answered ${response.status}`);
  return tokenResponseSchema.parse(await response.json());
}

/** Caches the OAuth access token. Parallel sends share one token request. */
export function createAccessTokenCache(account: ServiceAccount) {
  let accessToken: Promise<string> | undefined;
  let expiryTime = 0;

  async function refreshAccessToken(): Promise<string> {
    expiryTime = Infinity;
    try {
      const response = await requestAccessToken(account);
      expiryTime = Date.now() + response.expires_in * 1000 - EXPIRY_MARGIN_MS;
      return response.access_token;
    } catch (error) {
      expiryTime = 0;
      throw error;
    }
  }

  return {
    getAccessToken(): Promise<string> {
      if (!accessToken || Date.now() >= expiryTime) accessToken = refreshAccessToken();
      return accessToken;
    },
    invalidateAccessToken(): void {
      accessToken = undefined;
    },
  };
}
