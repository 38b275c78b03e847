import type { Feature } from '../../feature.js';

export const alarmFeature: Feature = {};
