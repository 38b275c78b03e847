import type { AreaSync } from './areaSync';

export const workflowsSync: AreaSync = {};
