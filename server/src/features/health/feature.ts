import type { Feature } from '../../feature.js';
import { defineScheduledJob } from '../../jobs/job.js';
import { deleteOldOutboxEvents } from '../../realtime/outbox-queries.js';
import { OUTBOX_RETENTION_MS } from '../../realtime/outbox-reader.js';
import { healthRoutes } from './routes.js';

export const healthFeature: Feature = {
  routes: healthRoutes,
  jobs: [
    defineScheduledJob('prune_outbox', '* * * * *', ({ database }) =>
      deleteOldOutboxEvents(database, OUTBOX_RETENTION_MS),
    ),
  ],
};
