import type { Feature } from '../../feature.js';

export const conversationFeature: Feature = {};
