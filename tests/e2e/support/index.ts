import { test as base, expect } from '@playwright/test';

import { createMovableClock } from '@/dev/stand-ins/clock';
import { startTestServer } from '@/tests/support/server';

import { watchForFaults } from './faults';
import { openLink } from './link';
import { storageOf } from './storage';

export { expect };
export { expectAccessible } from './accessibility';

/** Each test gets a server and database of its own, and a `page` signed in as a new `learner`. */
export const test = base.extend({
  serverOptions: [{}, { option: true }],
  /** What differs from the usual profile, or `null` for a page that is signed out. */
  profile: [{}, { option: true }],

  async server({ serverOptions }, provide) {
    const webRoot = process.env.E2E_WEB_ROOT;
    const server = await startTestServer({
      clock: createMovableClock(),
      webRoot,
      ...serverOptions,
    });
    await provide(server);
    await server.stop();
  },

  async learner({ server, profile }, provide) {
    await provide(profile && (await server.addLearner(profile)));
  },

  async link({ server }, provide) {
    const link = await openLink(server.url);
    await provide(link);
    await link.close();
  },

  /** Must be empty when the test ends. A test that causes one on purpose takes it out. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it.
  async faults({}, provide) {
    const faults = [];
    await provide(faults);
    expect(faults).toEqual([]);
  },

  baseURL: ({ link }, provide) => provide(link.url),
  storageState: ({ link, learner }, provide) => provide(storageOf(link.url, learner)),

  async context({ context, faults }, provide) {
    watchForFaults(context, faults);
    await provide(context);
  },

  /** Another browser, with a link of its own, for another person or the same one's second phone. */
  async openDevice({ browser, server, faults }, provide) {
    const opened = [];
    await provide(async (learner, contextOptions = {}) => {
      const link = await openLink(server.url);
      const storageState = storageOf(link.url, learner);
      const context = await browser.newContext({
        baseURL: link.url,
        storageState,
        ...contextOptions,
      });
      watchForFaults(context, faults);
      opened.push(context, link);
      return { page: await context.newPage(), link };
    });
    for (const thing of opened) await thing.close();
  },
});
