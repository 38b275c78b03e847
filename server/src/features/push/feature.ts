import type { Feature } from '../../feature.js';

export const pushFeature: Feature = {};
