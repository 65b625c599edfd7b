import type { BrowserContext } from '@playwright/test';

// The browser logs these by itself for any refusal or cut link, which tests cause on purpose.
const NETWORK_NOISE = /^(Failed to load resource|WebSocket connection to)/;

/** Notes what no test should see: an error in the console, or a request to another host. */
export function watchForFaults(context: BrowserContext, faults: string[]) {
  context.on('weberror', (webError) => faults.push(`Uncaught: ${webError.error().stack}`));
  context.on('console', (message) => {
    const text = message.text();
    if (message.type() === 'error' && !NETWORK_NOISE.test(text)) faults.push(`Console: ${text}`);
  });
  context.on('request', (request) => {
    const { hostname } = new URL(request.url());
    if (hostname && hostname !== '127.0.0.1') faults.push(`Request: ${request.url()}`);
  });
}
