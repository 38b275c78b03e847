import type { AreaNavigation } from './areaNavigation';

export const pushNavigation: AreaNavigation = {};
