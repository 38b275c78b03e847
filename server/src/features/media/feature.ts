import type { Feature } from '../../feature.js';
import { defineScheduledJob } from '../../jobs/job.js';
import { deleteUnattachedMedia } from './retention.js';
import { mediaRoutes } from './routes.js';
import { cleanUploadDirectoriesPeriodically } from './upload-directories.js';

export const mediaFeature: Feature = {
  routes: mediaRoutes,
  jobs: [defineScheduledJob('delete_unattached_media', '20 3 * * *', deleteUnattachedMedia)],
  start: cleanUploadDirectoriesPeriodically,
};
