import { once } from 'node:events';
import { readFileSync, unwatchFile, watchFile } from 'node:fs';
import { createServer, type RequestListener, type Server as HttpServer } from 'node:http';
import { createServer as createHttpsServer, type Server as HttpsServer } from 'node:https';
import type { ServerContext } from '../context.js';

/** Long enough for a 200 MB upload on a slow network. */
export const REQUEST_TIMEOUT_MS = 30 * 60_000;
/** Longer than the 60 s after which common proxies close an idle connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
/** Ends an upload or a download that makes no progress. WebSockets have their own heartbeat. */
const INACTIVITY_TIMEOUT_MS = 5 * 60_000;
/** Node's default of 511 drops connection attempts when every phone reconnects after a restart. */
const LISTEN_BACKLOG = 4_096;
const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CONNECTION_SWEEP_INTERVAL_MS = 50;

const SERVER_OPTIONS = { requestTimeout: REQUEST_TIMEOUT_MS, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS };

/** Serves the certificate, and loads it again whenever one of its files changes. */
function createTlsServer(context: ServerContext, certFile: string, keyFile: string, app: RequestListener) {
  const server: HttpsServer = createHttpsServer(SERVER_OPTIONS, app);

  function loadCertificate() {
    try {
      server.setSecureContext({ cert: readFileSync(certFile), key: readFileSync(keyFile) });
    } catch (cause) {
      throw new Error(`Cannot load TLS_CERT_FILE "${certFile}" with TLS_KEY_FILE "${keyFile}"`, { cause });
    }
  }

  function reloadCertificate() {
    try {
      loadCertificate();
      context.logger.info('Loaded the changed TLS certificate');
    } catch (error) {
      // A renewal replaces one file before the other.
      context.logger.warn({ err: error }, 'Keeping the previous TLS certificate');
    }
  }

  loadCertificate();
  for (const file of [certFile, keyFile]) {
    watchFile(file, reloadCertificate);
    server.once('close', () => unwatchFile(file, reloadCertificate));
  }
  return server;
}

export function createHttpServer(context: ServerContext, app: RequestListener): HttpServer {
  const { TLS_CERT_FILE, TLS_KEY_FILE } = context.settings;
  const server =
    TLS_CERT_FILE && TLS_KEY_FILE
      ? createTlsServer(context, TLS_CERT_FILE, TLS_KEY_FILE, app)
      : createServer(SERVER_OPTIONS, app);
  return server.setTimeout(INACTIVITY_TIMEOUT_MS);
}

/** Returns the bound port, which the system chooses if `port` is 0. */
export async function listenOnPort(httpServer: HttpServer, port: number, host: string): Promise<number> {
  await once(httpServer.listen(port, host, LISTEN_BACKLOG), 'listening');
  const address = httpServer.address();
  return typeof address === 'object' && address ? address.port : port;
}

/** Waits for open requests to finish, for at most `SHUTDOWN_TIMEOUT_MS`. */
export async function closeHttpServer(httpServer: HttpServer): Promise<void> {
  const sweepTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CONNECTION_SWEEP_INTERVAL_MS);
  const forceTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(httpServer.close(), 'close');
  clearInterval(sweepTimer);
  clearTimeout(forceTimer);
}
