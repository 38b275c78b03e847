import { setMaxListeners } from 'node:events';
import type { Server as HttpServer } from 'node:http';
import type { RequestHandler } from 'express';
import { type ContextOptions, createContext, type ServerContext } from './context.js';
import { assertDatabaseIsMigrated } from './database/migrations.js';
import { features } from './features/index.js';
import { createApp } from './http/app.js';
import { closeHttpServer, createHttpServer, listenOnPort } from './http/http-server.js';
import { startJobRunner } from './jobs/job-runner.js';
import { pruneOutboxJob, startOutboxReader } from './realtime/outbox-reader.js';
import { attachSocketServer, type SocketServer } from './realtime/socket-server.js';
import { destroyStalledSockets } from './realtime/stalled-sockets.js';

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

async function startConfiguredMetrics(
  context: ServerContext,
  apiServer: HttpServer,
  socketServer: SocketServer,
) {
  const { METRICS_PORT } = context.settings;
  if (METRICS_PORT === undefined) return undefined;
  const { startMetricsServer } = await import('./metrics/metrics-server.js');
  return startMetricsServer(context, METRICS_PORT, { apiServer, socketServer });
}

export async function startServer({ middleware = [], ...options }: ServerOptions): Promise<RunningServer> {
  const shutdownController = new AbortController();
  // Every open long poll listens to this signal.
  setMaxListeners(0, shutdownController.signal);
  const context = await createContext({ ...options, shutdownSignal: shutdownController.signal });
  await assertDatabaseIsMigrated(context.database);

  const httpServer = createHttpServer(context, createApp(context, features, middleware));
  const socketServer = attachSocketServer(context, httpServer);
  destroyStalledSockets(httpServer, context.logger);
  const stopMetrics = await startConfiguredMetrics(context, httpServer, socketServer);
  const featureLoops = features.map(async (feature) => feature.start?.(context));
  const stopOutboxReader = await startOutboxReader(context, socketServer);
  const jobs = [pruneOutboxJob, ...features.flatMap((feature) => feature.jobs ?? [])];
  const stopJobRunner = await startJobRunner(context, jobs);
  const port = await listenOnPort(httpServer, context.settings.PORT, context.settings.HOST);
  context.logger.info({ host: context.settings.HOST, port }, 'Server listening');

  async function stopServer() {
    shutdownController.abort();
    socketServer.closeConnections();
    await Promise.all([closeHttpServer(httpServer), stopJobRunner(), stopMetrics?.(), ...featureLoops]);
    for (const feature of features) await feature.stop?.(context);
    await stopOutboxReader();
    await context.database.pool.end();
  }

  return { context, port, stop: stopServer };
}
