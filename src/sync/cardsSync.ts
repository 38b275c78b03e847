import type { AreaSync } from './areaSync';

export const cardsSync: AreaSync = {};
