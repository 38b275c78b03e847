import type { Feature } from '../../feature.js';
import { searchRoutes } from './routes.js';

export const searchFeature: Feature = { routes: searchRoutes };
