import type { AreaNavigation } from './areaNavigation';

export type SettingsRoutes = {
  Settings: undefined;
};

export const settingsNavigation: AreaNavigation = {};
