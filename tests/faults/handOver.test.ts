import { CloseCode } from '@/schemas/socket';
import { openChat } from '@/tests/support/chat';
import { clientOf } from '@/tests/support/client';
import { buy } from '@/tests/support/credits';
import { eventually } from '@/tests/support/eventually';
import { hasNatsFor } from '@/tests/support/nats';
import { FRENCH_B1, gather, hears, join, setMuted } from '@/tests/support/rooms';

import { startCluster } from './support/cluster';

(hasNatsFor('the tests of handing calls over') ? describe : describe.skip)('in a call', () => {
  let cluster, east, west, ana, ben, roomId;

  async function connect(learner, server) {
    const client = clientOf(server.url, learner.token);
    return { ...learner, ...client, socket: await client.connect() };
  }

  async function expectAnaToMoveWest() {
    expect(await ana.socket.closed).toBe(CloseCode.restarting);
    ana = await connect(ana, west);
    const { room } = await join(ana, roomId, { rejoin: { afterSeq: 0 } });
    expect([room.hostId, await hears(ben, ana)]).toEqual([ana.id, true]);
  }

  async function startCall(options) {
    cluster = await startCluster(options);
    [east, west] = cluster.servers;
    ana = await connect(await cluster.office.addLearner(FRENCH_B1), east);
    ben = await connect(await cluster.office.addLearner(FRENCH_B1), west);
    roomId = await gather(ana, ben);
    await setMuted(ana, roomId, false);
  }

  afterEach(() => cluster.stop());

  test('SIGTERM moves the call at once, and a tutor turn still finishes and streams', async () => {
    await startCall();
    await buy(clientOf(cluster.office.url, ana.token));
    const model = cluster.office.tutor.hold();
    const turn = (await openChat(ana, { lang: 'fr' })).send('Bonjour');
    await model.arrived;

    const exitCode = east.stop('SIGTERM');
    await expectAnaToMoveWest();
    await expect(east.check('/ready')).rejects.toThrow();
    model.release();

    expect((await turn).reply).toContain((await ana.socket.next('tutor.delta')).text);
    expect([await exitCode, (await ana.api.billing.summary.query()).messages]).toEqual([0, 59]);
  });

  test('a server whose link to NATS goes silent is alive, not ready, and hands over', async () => {
    await startCall({ inRealTime: true });
    east.links.nats.stall();
    await expectAnaToMoveWest();
    expect([await east.check('/health'), await east.check('/ready')]).toEqual([
      '200 ok',
      '503 noBus',
    ]);
  });

  test('so does one whose link to the database goes silent while it has the room locked', async () => {
    await startCall({ inRealTime: true });
    const gate = await cluster.office.platform.db.$client.connect();
    await gate.query('begin; lock table room_messages');
    ana.socket.send({ type: 'room.message', roomId, text: 'Salut' });
    const waiting = `select from pg_locks where relation = 'room_messages'::regclass and not granted`;
    await eventually(async () => (await cluster.rows(waiting)).length > 0);
    east.links.database.stall();
    gate.release(true);

    await expectAnaToMoveWest();
    expect(await east.check('/ready')).toBe('503 noDatabase');
  });

  test('while no server has the database, the sound goes on, and the seats outlast it', async () => {
    async function talkFor(seconds) {
      for (let passed = 0; passed < seconds; passed += 2) {
        await cluster.pass(2);
        await eventually(() => hears(ben, ana));
      }
    }

    await startCall();
    for (const { links } of cluster.servers) links.database.cut();
    await talkFor(60);
    expect(await west.check('/ready')).toBe('503 noDatabase');
    for (const { links } of cluster.servers) links.database.restore();
    await talkFor(30);

    expect(await cluster.rows('select from room_members where left_at is null')).toHaveLength(2);
    expect([await east.isReady(), await west.isReady()]).toEqual([true, true]);
  });
});
