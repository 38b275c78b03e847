import type { AreaNavigation } from './areaNavigation';

export type ConversationsRoutes = {
  Topic: { conversationId: string };
  Search: undefined;
};

export const conversationsNavigation: AreaNavigation = {};
