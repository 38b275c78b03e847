import type { Feature } from '../../feature.js';

export const cardTemplateFeature: Feature = {};
