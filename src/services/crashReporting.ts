import type * as Crashlytics from '@react-native-firebase/crashlytics';

export interface CrashReporting {
  /** Reports a caught error. `context` is a fixed description of the operation, never user content. */
  recordError: (error: unknown, context: string) => void;
}

/** Keeps an error's type and stack frames. Its message is dropped because it can quote user content. */
function redactError(error: unknown, context: string): Error {
  const redactedError = new Error(context);
  if (error instanceof Error) {
    redactedError.name = error.name;
    redactedError.stack = error.stack?.replace(error.message, context);
  }
  return redactedError;
}

/** Wraps the SDK's handler and React Native's behind it, whose native crash also carries the message. */
function redactUncaughtErrors(): void {
  const handleError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) =>
    handleError(redactError(error, 'Uncaught error'), isFatal),
  );
}

function loadCrashlytics() {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the import throws when the SDK is not linked
  const { getCrashlytics, recordError }: typeof Crashlytics = require('@react-native-firebase/crashlytics');
  // Creating the instance installs the SDK's handler for fatal errors.
  const crashlytics = getCrashlytics();
  // A debug build sends no reports, and its error overlay needs the message.
  if (crashlytics.isCrashlyticsCollectionEnabled) redactUncaughtErrors();
  return (error: Error) => recordError(crashlytics, error);
}

function logReportingFailure(error: unknown): void {
  console.warn('Crashlytics is unavailable', error);
}

/** The SDK is loaded only when `isEnabled`: a build without Firebase files does not link it. */
export function createNativeCrashReporting(isEnabled: boolean): CrashReporting {
  const reporter = isEnabled ? Promise.resolve().then(loadCrashlytics).catch(logReportingFailure) : undefined;

  return {
    recordError: (error, context) => {
      reporter?.then((report) => report?.(redactError(error, context))).catch(logReportingFailure);
    },
  };
}
