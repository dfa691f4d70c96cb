import { logError } from './log';

export function logUncaughtErrors(): void {
  window.addEventListener('error', (event) => logError(event.error));
  window.addEventListener('unhandledrejection', (event) => logError(event.reason));
}
