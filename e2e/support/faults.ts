import type { BrowserContext } from '@playwright/test';

/** Collects what must never happen: an uncaught error, or a request for anything but the app's own files. */
export async function watchForFaults(
  context: BrowserContext,
  origin: string,
  faults: string[],
): Promise<void> {
  context.on('weberror', (event) => faults.push(`Uncaught: ${event.error().stack ?? event.error()}`));
  context.on('request', (request) => {
    const url = request.url();
    const isOwn = url.startsWith(`${origin}/`) || /^(data|blob|about):/.test(url);
    if (!isOwn) faults.push(`Request beyond the app: ${url}`);
  });
  context.on('response', (response) => {
    if (response.status() >= 400) faults.push(`Request for a file that the app lacks: ${response.url()}`);
  });
  // The page's own policy stops a foreign request before the browser reports it as one.
  context.on('console', (message) => {
    if (/violates the .*Content Security Policy/.test(message.text())) faults.push(message.text());
  });
}
