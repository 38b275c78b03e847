import type { Feature } from '../../feature.js';
import { botRoutes } from './routes.js';

export const botFeature: Feature = { routes: botRoutes };
