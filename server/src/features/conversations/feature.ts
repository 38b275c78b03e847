import type { Feature } from '../../feature.js';
import { conversationReadEvent, conversationRemoveEvent, conversationUpdateEvent } from './events.js';
import { conversationMemberRoutes } from './member-routes.js';
import { conversationRoutes } from './routes.js';

export const conversationFeature: Feature = {
  routes: [...conversationRoutes, ...conversationMemberRoutes],
  socketEvents: [conversationUpdateEvent, conversationReadEvent, conversationRemoveEvent],
};
