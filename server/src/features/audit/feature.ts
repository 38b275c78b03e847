import type { Feature } from '../../feature.js';
import { auditRoutes } from './routes.js';

export const auditFeature: Feature = { routes: auditRoutes };
