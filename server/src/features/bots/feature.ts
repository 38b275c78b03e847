import type { Feature } from '../../feature.js';
import { botStatusEvent } from './events.js';
import { botGatewayRoutes } from './gateway-routes.js';
import { flushBotBuffers, monitorBots } from './monitor.js';
import { botRoutes } from './routes.js';
import { recordUnknownRoute } from './unknown-route.js';

export const botFeature: Feature = {
  routes: [...botRoutes, ...botGatewayRoutes],
  socketEvents: [botStatusEvent],
  onUnknownRoute: recordUnknownRoute,
  start: monitorBots,
  stop: (context) =>
    flushBotBuffers(context).catch((error: unknown) =>
      context.logger.warn({ err: error }, 'Writing buffered bot activity failed'),
    ),
};
