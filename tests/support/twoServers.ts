import { addPeer, startSibling } from './rooms';
import { startTestServer } from './server';

/** Two servers for a Jest file, with one database, clock and bus. Sockets close after each test. */
export function twoServersForFile() {
  const east = {};
  const west = {};
  const added = [];

  beforeAll(async () => {
    Object.assign(east, await startTestServer());
    Object.assign(west, await startSibling(east));
  });
  afterEach(async () => {
    await Promise.all(added.splice(0).map(({ socket }) => socket.close()));
    // Nothing that one test left waiting is there for the next.
    await east.advance(90_000);
  });
  afterAll(async () => {
    await west.stop();
    await east.stop();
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
