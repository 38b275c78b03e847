import type { Feature } from '../../feature.js';

export const mediaFeature: Feature = {};
