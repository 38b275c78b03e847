import type { AreaNavigation } from './areaNavigation';

export type ChatRoutes = {
  Chat: { conversationId: string; messageId?: string };
};

export const chatNavigation: AreaNavigation = {};
