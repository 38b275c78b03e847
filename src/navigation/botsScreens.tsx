import type { AreaNavigation } from './areaNavigation';

export type BotsRoutes = {
  Bots: undefined;
  BotDetail: { botId: string };
};

export const botsNavigation: AreaNavigation = {};
