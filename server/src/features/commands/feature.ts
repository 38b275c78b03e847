import type { Feature } from '../../feature.js';

export const commandFeature: Feature = {};
