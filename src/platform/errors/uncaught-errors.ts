import { logError } from './log';

declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(id: number, error: unknown): void;
  }): void;
};

/** Call once, at start-up. */
export function logUncaughtErrors(): void {
  const systemHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    logError(error);
    systemHandler(error, isFatal);
  });
  // Hermes has room for one tracker, and in development React Native uses it to show the error on screen.
  if (!__DEV__)
    HermesInternal.enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (_id, error) => logError(error),
    });
}
