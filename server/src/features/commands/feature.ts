import type { Feature } from '../../feature.js';
import { botSecretChangeEvent } from '../bots/events.js';
import { botReplyEvent, cardActionStatusEvent, commandReadyEvent } from './events.js';
import { commandRoutes } from './routes.js';

export const commandFeature: Feature = {
  routes: commandRoutes,
  socketEvents: [botReplyEvent, cardActionStatusEvent],
  start({ eventBus, pollRegistry }) {
    eventBus.subscribe(commandReadyEvent, ({ botId }) => pollRegistry.wakeNewestPoll(botId));
    eventBus.subscribe(botSecretChangeEvent, ({ botId }) => pollRegistry.wakeAllPolls(botId));
  },
};
