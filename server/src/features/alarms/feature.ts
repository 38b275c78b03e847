import type { Feature } from '../../feature.js';
import { alarmActionRoutes } from './action-routes.js';
import { alarmNewEvent, alarmUpdateEvent } from './events.js';
import { alarmJobs } from './jobs.js';
import { alarmReportRoutes } from './report-routes.js';
import { alarmRoutes } from './routes.js';

export const alarmFeature: Feature = {
  routes: [...alarmRoutes, ...alarmActionRoutes, ...alarmReportRoutes],
  jobs: alarmJobs,
  socketEvents: [alarmNewEvent, alarmUpdateEvent],
};
