import { createStoppedClock } from '@/dev/stand-ins/clock';
import { startNats } from '@/tests/support/nats';
import { proxyDatabase, proxyNats } from '@/tests/support/proxies';
import { startTestServer } from '@/tests/support/server';
import { prepareServerProcesses } from '@/tests/support/serverProcess';

/**
 * Two server processes, each with links of its own to PostgreSQL and NATS. The `office` is a server
 * in this process whose clock never moves: it makes accounts and holds the stand-in model.
 */
export async function startCluster({ inRealTime = false } = {}) {
  const clock = createStoppedClock(inRealTime ? new Date() : undefined);
  const [office, nats, processes] = await Promise.all([
    startTestServer({ clock: createStoppedClock(clock.now()) }),
    startNats(),
    prepareServerProcesses(),
  ]);

  async function addServer() {
    const { DATABASE_URL, TUTOR_URL } = office.platform.settings;
    const links = { database: await proxyDatabase(DATABASE_URL), nats: await proxyNats(nats.url) };
    const environment = { DATABASE_URL: links.database.url, NATS_URL: links.nats.url, TUTOR_URL };
    let running;

    const server = {
      links,
      async start() {
        const clockStoppedAt = inRealTime ? undefined : clock.now();
        running = await processes.start({ environment, clockStoppedAt });
        server.url = running.url;
      },
      stop(signal) {
        const stopping = running.stop(signal);
        running = undefined;
        return stopping;
      },
      advance: (advanceMs) => running?.ask({ advanceMs }),
      async check(path) {
        const response = await fetch(server.url + path);
        return `${response.status} ${(await response.json()).status}`;
      },
      isReady: async () => (await server.check('/ready')) === '200 ready',
    };
    await server.start();
    return server;
  }

  const servers = await Promise.all([addServer(), addServer()]);

  return {
    office,
    servers,
    clock,
    async pass(seconds) {
      await Promise.all([clock, ...servers].map(({ advance }) => advance(seconds * 1000)));
    },
    rows: async (query) => (await office.platform.db.$client.query(query)).rows,
    async stop() {
      await processes.stopAll();
      await Promise.all(
        servers.flatMap(({ links }) => [links.database.close(), links.nats.close()])
      );
      await Promise.all([nats.stop(), office.stop()]);
    },
  };
}
