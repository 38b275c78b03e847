import type { AreaSync } from './areaSync';

export const alarmsSync: AreaSync = {};
