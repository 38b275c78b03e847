import type { Feature } from '../../feature.js';
import { runUpdateEvent } from './events.js';
import { runRoutes } from './run-routes.js';
import { templateRoutes } from './template-routes.js';

export const workflowFeature: Feature = {
  routes: [...templateRoutes, ...runRoutes],
  socketEvents: [runUpdateEvent],
};
