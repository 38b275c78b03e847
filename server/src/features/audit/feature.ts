import type { Feature } from '../../feature.js';

export const auditFeature: Feature = {};
