import { createServer, type Server as HttpServer } from 'node:http';
import express from 'express';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { ServerContext } from '../context.js';
import { closeHttpServer, listenOnPort } from '../http/http-server.js';
import { getRoutePath } from '../http/route-path.js';
import type { SocketServer } from '../realtime/socket-server.js';
import { registerJobMetrics } from './job-metrics.js';

/** The last bucket holds long polls, which last up to 25 s. */
const DURATION_BUCKETS_SECONDS = [0.005, 0.025, 0.1, 0.25, 1, 5, 30];

function registerRequestMetrics(registry: Registry, apiServer: HttpServer): void {
  const histogram = new Histogram({
    name: 'shiftwire_http_request_duration_seconds',
    help: 'Duration of answered HTTP requests',
    labelNames: ['method', 'route', 'status'],
    buckets: DURATION_BUCKETS_SECONDS,
    registers: [registry],
  });
  apiServer.prependListener('request', (request, response) => {
    const stopTimer = histogram.startTimer();
    response.once('finish', () => {
      // The requested path would create one time series per ID.
      const route = getRoutePath(request);
      stopTimer({ method: request.method, route, status: response.statusCode });
    });
  });
}

function registerGauge(registry: Registry, name: string, help: string, getValue: () => number): void {
  const gauge: Gauge = new Gauge({ name, help, registers: [registry], collect: () => gauge.set(getValue()) });
}

/** Serves `/metrics` on a port of its own, so that the API's port and its proxy never expose it. */
export async function startMetricsServer(
  context: ServerContext,
  metricsPort: number,
  { apiServer, socketServer }: { apiServer: HttpServer; socketServer: SocketServer },
) {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  registerRequestMetrics(registry, apiServer);
  registerGauge(registry, 'shiftwire_socket_connections', 'Open app connections', () =>
    socketServer.getConnectionCount(),
  );
  registerGauge(
    registry,
    'shiftwire_database_waiting_requests',
    'Requests that wait for a database connection',
    () => context.database.pool.waitingCount,
  );
  const refreshJobMetrics = registerJobMetrics(registry, context);

  const app = express().get('/metrics', async (_request, response) => {
    await refreshJobMetrics();
    response.type(registry.contentType).send(await registry.metrics());
  });
  const server = createServer(app);
  const host = context.settings.METRICS_HOST;
  const port = await listenOnPort(server, metricsPort, host);
  context.logger.info({ host, port }, 'Metrics listening');
  return () => closeHttpServer(server);
}
