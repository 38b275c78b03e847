import type { Feature } from '../../feature.js';
import { defineJobHandler, defineScheduledJob } from '../../jobs/job.js';
import { deleteExpiredReadings } from './reading-queries.js';
import { finishRuleDelay } from './readings.js';
import { cardRoutes } from './routes.js';
import { ruleDelayJob } from './rule-effects.js';
import { cardUpdateEvent, publishOrphanedCardUpdates, waitForCardUpdates } from './updates.js';

export const cardFeature: Feature = {
  routes: cardRoutes,
  jobs: [
    defineJobHandler(ruleDelayJob, finishRuleDelay),
    defineScheduledJob('publish_orphaned_card_updates', '* * * * *', publishOrphanedCardUpdates),
    defineScheduledJob('delete_expired_readings', '23 * * * *', ({ database }) =>
      deleteExpiredReadings(database),
    ),
  ],
  socketEvents: [cardUpdateEvent],
  stop: waitForCardUpdates,
};
