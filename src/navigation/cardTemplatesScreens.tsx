import type { AreaNavigation } from './areaNavigation';

export type CardTemplatesRoutes = {
  CardTemplates: undefined;
};

export const cardTemplatesNavigation: AreaNavigation = {};
