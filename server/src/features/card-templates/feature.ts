import type { Feature } from '../../feature.js';
import { cardTemplateRoutes } from './routes.js';

export const cardTemplateFeature: Feature = { routes: cardTemplateRoutes };
