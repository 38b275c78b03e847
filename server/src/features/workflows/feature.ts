import type { Feature } from '../../feature.js';

export const workflowFeature: Feature = {};
