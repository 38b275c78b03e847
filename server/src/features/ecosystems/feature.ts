import type { Feature } from '../../feature.js';
import { membershipUpdateEvent } from './events.js';
import { ecosystemRoutes } from './routes.js';

export const ecosystemFeature: Feature = { routes: ecosystemRoutes, socketEvents: [membershipUpdateEvent] };
