import type { Feature } from '../../feature.js';
import { ecosystemUpdateEvent, membershipUpdateEvent } from './events.js';
import { memberRoutes } from './member-routes.js';
import { ecosystemRoutes } from './routes.js';

export const ecosystemFeature: Feature = {
  routes: [...ecosystemRoutes, ...memberRoutes],
  socketEvents: [ecosystemUpdateEvent, membershipUpdateEvent],
};
