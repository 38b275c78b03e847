import type { AreaSync } from './areaSync';

export const botsSync: AreaSync = {};
