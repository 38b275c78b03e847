import type { Feature } from '../../feature.js';
import { defineScheduledJob } from '../../jobs/job.js';
import { credentialRoutes } from './credential-routes.js';
import { accountRoutes } from './routes.js';
import { deleteExpiredSessions } from './service.js';

export const accountFeature: Feature = {
  routes: [...accountRoutes, ...credentialRoutes],
  jobs: [defineScheduledJob('delete_expired_sessions', '10 * * * *', deleteExpiredSessions)],
};
