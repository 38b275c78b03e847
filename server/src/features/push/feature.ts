import type { Feature } from '../../feature.js';
import { deliveryHandlers } from './delivery.js';
import { fanOutHandler, summarizeWarningsHandler } from './fan-out.js';
import { pushRoutes } from './routes.js';

export const pushFeature: Feature = {
  routes: pushRoutes,
  jobs: [fanOutHandler, summarizeWarningsHandler, ...deliveryHandlers],
  async stop({ pushSenders }) {
    await pushSenders.android?.close?.();
    await pushSenders.ios?.close?.();
  },
};
