import type { AreaSync } from './areaSync';

export const chatSync: AreaSync = {};
