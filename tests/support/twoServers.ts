import { hasNatsFor, startNats } from './nats';
import { addPeer, startSibling } from './rooms';
import { startTestServer } from './server';

/**
 * Two servers for a Jest file, with one database and clock. NATS joins them, or else one bus in
 * this process. Sockets close after each test.
 */
export function twoServersForFile(...features) {
  const east = {};
  const west = {};
  const added = [];
  let nats;

  // Subscribing is a round trip to NATS: one gets all that was published there, and one gets it back.
  async function deliverAll() {
    const roundTrip = async ({ platform }) => (await platform.bus.subscribe('none', () => {}))();
    await Promise.all([east, west].map(roundTrip));
    await Promise.all([east, west].map(roundTrip));
  }

  beforeAll(async () => {
    if (hasNatsFor('NATS between two servers, which share one in-process bus instead')) {
      nats = await startNats();
    }
    // So that an answered heartbeat shows what has not come from the other server, too.
    const extraFeatures = [{ socket: () => ({ onHeartbeat: deliverAll }) }, ...features];
    const environment = { NATS_URL: nats?.url };
    Object.assign(east, await startTestServer({ environment, extraFeatures }));
    Object.assign(west, await startSibling(east, east.clock, extraFeatures));
  });
  afterEach(async () => {
    await Promise.all(added.splice(0).map(({ socket }) => socket.close()));
    // Nothing that one test left waiting is there for the next.
    await east.advance(90_000);
  });
  afterAll(async () => {
    await west.stop();
    await east.stop();
    await nats?.stop();
  });

  /** Connected learners, one for each profile form (or a count of them), on each server in turn. */
  async function people(...forms) {
    const all = typeof forms[0] === 'number' ? Array(forms[0]).fill({}) : forms;
    const peers = await Promise.all(
      all.map((form, index) => addPeer(index % 2 ? west : east, form))
    );
    added.push(...peers);
    return peers;
  }

  /** Moves the clock, then lets every socket answer the ping that came with it. */
  async function pass(seconds) {
    await east.advance(seconds * 1000);
    const open = added.filter(({ socket }) => socket.raw.readyState === socket.raw.OPEN);
    await Promise.all(open.map(({ socket }) => socket.roundTrip().then(socket.roundTrip)));
  }

  return { east, west, people, pass };
}
