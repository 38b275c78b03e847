import type { CrashReporting } from '../../src/services/crashReporting';

export const browserCrashReporting: CrashReporting = {
  recordError: (error, context) => console.error(context, error),
};
