import type { SystemSettings } from '../../src/services/systemSettings';

export const browserSystemSettings: SystemSettings = {
  open: async () => console.info('A phone would open the system settings of the app'),
};
