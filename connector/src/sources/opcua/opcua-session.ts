import path from 'node:path';
import { OPCUACertificateManager } from 'node-opcua-certificate-manager';
import { type ClientSession, OPCUAClient, SecurityPolicy, type UserIdentityInfo } from 'node-opcua-client';
import type { SourceConfig } from '../../config/config-schema.js';
import { getErrorMessage } from '../../utils/errors.js';

const APPLICATION_NAME = 'Shiftwire connector';
const APPLICATION_URI = 'urn:shiftwire:connector';
const SESSION_TIMEOUT_MS = 60_000;

/** Opens a session, passes it to `useSession`, and releases everything afterwards. */
export async function runWithSession(
  { connection, dataDirectory }: SourceConfig<'opcua'>,
  identity: UserIdentityInfo,
  useSession: (session: ClientSession) => Promise<void>,
): Promise<void> {
  const certificateManager = new OPCUACertificateManager({
    rootFolder: path.join(dataDirectory, 'pki'),
    automaticallyAcceptUnknownCertificate: false,
    disableFileWatchers: true,
  });
  await certificateManager.initialize();
  const client = OPCUAClient.create({
    applicationName: APPLICATION_NAME,
    applicationUri: APPLICATION_URI,
    clientCertificateManager: certificateManager,
    securityMode: connection.securityMode,
    securityPolicy: SecurityPolicy[connection.securityMode === 'None' ? 'None' : connection.securityPolicy],
    // Controllers advertise their own host name, which rarely equals the configured address.
    endpointMustExist: false,
    // The library's reconnection would resend a pending write.
    connectionStrategy: { maxRetry: 0 },
    defaultTransactionTimeout: connection.requestTimeoutSeconds * 1000,
    requestedSessionTimeout: Math.max(SESSION_TIMEOUT_MS, connection.pollIntervalSeconds * 3000),
  });
  try {
    await client.connect(connection.url).catch((error: unknown) => {
      throw explainConnectionError(error, certificateManager);
    });
    await useSession(await client.createSession(identity));
  } finally {
    await client.disconnect();
    await certificateManager.dispose();
  }
}

function explainConnectionError(error: unknown, certificateManager: OPCUACertificateManager): unknown {
  if (!getErrorMessage(error).includes('BadCertificateUntrusted')) return error;
  const { rejectedFolder, trustedFolder } = certificateManager;
  return new Error(
    `The server certificate is not trusted. Check it, then move it from ${rejectedFolder} to ${trustedFolder}`,
    { cause: error },
  );
}
