import type { AreaSync } from './areaSync';

export const membersSync: AreaSync = {};
