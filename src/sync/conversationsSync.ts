import type { AreaSync } from './areaSync';

export const conversationsSync: AreaSync = {};
