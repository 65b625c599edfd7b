import { WebSocket } from 'ws';

import { createStoppedClock } from '@/dev/stand-ins/clock';
import { createRealtime } from '@/lib/realtime';
import { openLink } from '@/tests/e2e/support/link';

/** The first state of a zustand store, from now on, that `holds`. */
export function until(store, holds) {
  return new Promise((resolve) => {
    const check = (state) => holds(state) && resolve(state);
    store.subscribe(check);
    check(store.getState());
  });
}

/** The app's own realtime client, over a link that a test can cut. It closes after each test. */
export function appLinksForFile() {
  const opened = [];

  afterEach(async () => {
    for (const { realtime, link } of opened.splice(0)) {
      realtime.disconnect();
      await link.close();
    }
  });

  return async function linkApp(server, { token }) {
    const link = await openLink(server.url);
    const clock = createStoppedClock();
    const realtime = createRealtime({ clock, openSocket: () => new WebSocket(`${link.url}/ws`) });
    const next = (type) => new Promise((resolve) => realtime.on(type, resolve));
    opened.push({ realtime, link });
    realtime.connect(token);
    await next('ready');

    return {
      realtime,
      clock,
      async cut() {
        link.cut();
        await new Promise(realtime.onStatus);
      },
      async mend() {
        link.restore();
        realtime.check();
        await next('ready');
      },
      async roundTrip() {
        realtime.send({ type: 'heartbeat' });
        await next('heartbeat');
      },
    };
  };
}
