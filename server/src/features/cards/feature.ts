import type { Feature } from '../../feature.js';

export const cardFeature: Feature = {};
