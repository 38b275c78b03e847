import type { Feature } from '../../feature.js';
import { defineJobHandler } from '../../jobs/job.js';
import { botSecretChangeEvent } from '../bots/events.js';
import { expireCommandJob } from './deadline.js';
import { botReplyEvent, cardActionStatusEvent, commandReadyEvent } from './events.js';
import { expireCommand } from './results.js';
import { commandRoutes } from './routes.js';

export const commandFeature: Feature = {
  routes: commandRoutes,
  jobs: [defineJobHandler(expireCommandJob, expireCommand)],
  socketEvents: [botReplyEvent, cardActionStatusEvent],
  start({ eventBus, pollRegistry }) {
    eventBus.subscribe(commandReadyEvent, ({ botId }) => pollRegistry.wakeNewestPoll(botId));
    eventBus.subscribe(botSecretChangeEvent, ({ botId }) => pollRegistry.wakeAllPolls(botId));
  },
};
