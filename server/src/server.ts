import { once, setMaxListeners } from 'node:events';
import { createServer, type Server as HttpServer } from 'node:http';
import type { RequestHandler } from 'express';
import { type ContextOptions, createContext, type ServerContext } from './context.js';
import { assertDatabaseIsMigrated } from './database/migrations.js';
import { features } from './features/index.js';
import { createApp } from './http/app.js';
import { startJobRunner } from './jobs/job-runner.js';
import { startOutboxReader } from './realtime/outbox-reader.js';
import { attachSocketServer } from './realtime/socket-server.js';

/** Long enough for a 200 MB upload on a slow network. */
const REQUEST_TIMEOUT_MS = 30 * 60_000;
/** Longer than the 60 s after which common proxies close an idle connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CONNECTION_SWEEP_INTERVAL_MS = 50;

export interface ServerOptions extends Omit<ContextOptions, 'shutdownSignal'> {
  /** Runs before every route. */
  middleware?: RequestHandler[];
}

export interface RunningServer {
  context: ServerContext;
  port: number;
  /** Finishes open requests and running jobs, then closes every connection. */
  stop(): Promise<void>;
}

async function listenOnPort(httpServer: HttpServer, port: number, host: string): Promise<number> {
  await once(httpServer.listen(port, host), 'listening');
  const address = httpServer.address();
  return typeof address === 'object' && address ? address.port : port;
}

async function closeHttpServer(httpServer: HttpServer): Promise<void> {
  const sweepTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CONNECTION_SWEEP_INTERVAL_MS);
  const forceTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(httpServer.close(), 'close');
  clearInterval(sweepTimer);
  clearTimeout(forceTimer);
}

export async function startServer({ middleware = [], ...options }: ServerOptions): Promise<RunningServer> {
  const shutdownController = new AbortController();
  // Every open long poll listens to this signal.
  setMaxListeners(0, shutdownController.signal);
  const context = createContext({ ...options, shutdownSignal: shutdownController.signal });
  await assertDatabaseIsMigrated(context.database);

  const httpServer = createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    createApp(context, features, middleware),
  );
  const socketServer = attachSocketServer(context, httpServer);
  for (const feature of features) feature.start?.(context);
  const stopOutboxReader = await startOutboxReader(context, socketServer);
  const jobs = features.flatMap((feature) => feature.jobs ?? []);
  const stopJobRunner = await startJobRunner(context, jobs);
  const port = await listenOnPort(httpServer, context.settings.PORT, context.settings.HOST);
  context.logger.info({ host: context.settings.HOST, port }, 'Server listening');

  async function stopServer() {
    shutdownController.abort();
    socketServer.closeConnections();
    await Promise.all([closeHttpServer(httpServer), stopJobRunner()]);
    for (const feature of features) await feature.stop?.(context);
    await stopOutboxReader();
    await context.database.pool.end();
  }

  return { context, port, stop: stopServer };
}
