import type { AreaSync } from './areaSync';

export const pushSync: AreaSync = {};
