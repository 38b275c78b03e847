import type { Feature } from '../../feature.js';
import { messageNewEvent, messageUpdateEvent } from './events.js';
import { messageRoutes } from './routes.js';

export const messageFeature: Feature = {
  routes: messageRoutes,
  socketEvents: [messageNewEvent, messageUpdateEvent],
};
