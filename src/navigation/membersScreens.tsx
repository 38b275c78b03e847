import type { AreaNavigation } from './areaNavigation';

export type MembersRoutes = {
  Members: undefined;
  EcosystemSettings: undefined;
};

export const membersNavigation: AreaNavigation = {};
