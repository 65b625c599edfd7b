import { eq } from 'drizzle-orm';

import { changeProfile } from '@/backend/features/accounts';
import { createStoppedClock } from '@/dev/stand-ins/clock';
import {
  addPeer,
  ANYONE_IN_FRENCH,
  ask,
  gather,
  join,
  pairUp,
  received,
  refusalToJoin,
  roomFound,
  secondDevice,
  startSibling,
} from '@/tests/support/rooms';
import { twoServersForFile } from '@/tests/support/twoServers';

import { matchRequests } from '../tables';

const { east, west, people, pass } = twoServersForFile();

const atLevel = (level) => ({ learning: [{ lang: 'fr', level }] });
const isMatched = async (peer) => (await received(peer, 'match.found')).length > 0;

async function statesOf({ id }) {
  const rows = await east.platform.db
    .select()
    .from(matchRequests)
    .where(eq(matchRequests.userId, id))
    .orderBy(matchRequests.ticket);
  return rows.map(({ state }) => state);
}

async function othersWaiting({ api }) {
  return (await api.matching.waiting.query({ lang: 'fr' })).count;
}

describe('who is paired', () => {
  test('two learners get one private room, and see what they share', async () => {
    const [ana, ben, outsider] = await people(
      { interests: ['food', 'art'] },
      { displayName: 'Ben', interests: ['food', 'sport'], ...atLevel('B2') },
      {}
    );
    const roomId = await pairUp(ben, ana);

    const { room } = await join(ana, roomId);
    expect(room).toMatchObject({ type: 'one_on_one', state: 'live', lang: 'fr', mode: 'voice' });
    expect(room.members[0]).toMatchObject({
      person: { displayName: 'Ben' },
      level: 'B2',
      sharedInterests: ['food'],
      muted: false,
    });
    expect(JSON.stringify(room)).not.toMatch(/@|sport/);
    expect(await refusalToJoin(outsider, roomId)).toBe('unavailable');
  });

  test.each([
    ['the first is below the range of the second', {}, { minLevel: 'B2' }],
    ['the second is above the range of the first', { maxLevel: 'A2' }, {}],
    ['the modes differ', { mode: 'text' }, {}],
    ['the languages differ', { lang: 'en' }, {}],
    ['one wants the same interests, and they share none', { sameInterests: true }, {}],
  ])('nobody, when %s', async (_, firstWishes, secondWishes) => {
    const [ana, ben] = await people({ interests: ['art'] }, { interests: ['food'] });
    await ask(ana, firstWishes);
    await ask(ben, secondWishes);
    await pass(6);
    expect([await statesOf(ana), await statesOf(ben)]).toEqual([['waiting'], ['waiting']]);
  });

  test('a spoken language counts as C2', async () => {
    const [native, learner] = await people(
      { spokenLangs: ['fr'], learning: [{ lang: 'ja', level: 'A1' }] },
      {}
    );
    await ask(learner, { minLevel: 'C2' });
    await ask(native);
    expect(await roomFound(native)).toBe(await roomFound(learner));
  });

  test('the longest wait is served first', async () => {
    const [first, second, newcomer] = await people(atLevel('B2'), atLevel('A1'), atLevel('C1'));
    await ask(first, { minLevel: 'C1' });
    await ask(second, { minLevel: 'C1' });
    expect(await othersWaiting(first)).toBe(1);

    await ask(newcomer);
    expect([await isMatched(first), await isMatched(second)]).toEqual([true, false]);
  });

  test('someone met today is offered only after 5 s with nobody else', async () => {
    const [ana, ben] = await people(2);
    await gather(ana, ben);
    await ask(ana);
    await pass(10);
    await ask(ben);

    await pass(4);
    expect(await isMatched(ben)).toBe(false);
    await pass(1);
    expect(await roomFound(ana)).toBe(await roomFound(ben));
  });

  test('two who met today are paired also when the 5 s are noticed late', async () => {
    const [ana, ben] = await people(2);
    await gather(ana, ben);
    await ask(ana);
    await ask(ben);
    await pass(20);
    expect([await isMatched(ana), await isMatched(ben)]).toEqual([true, true]);
  });

  test('a new face comes before someone met today, and a day later nobody is passed over', async () => {
    const [ana, ben, stranger] = await people(3);
    const roomId = await gather(ana, ben);
    ben.socket.send({ type: 'room.leave', roomId });
    await ask(ben);
    await ask(ana);
    await ask(stranger);
    expect(await roomFound(ben)).toBe(await roomFound(stranger));

    await pass(24 * 3600);
    await ask(ana);
    await ask(ben);
    expect(await isMatched(ana)).toBe(true);
  });

  test.each([
    ['blocked', (ana, ben) => ana.api.safety.block.mutate({ userId: ben.id })],
    ['was blocked by', (ana, ben) => ben.api.safety.block.mutate({ userId: ana.id })],
    ['reported', (ana, ben) => ana.api.safety.report.mutate({ targetId: ben.id, reason: 'spam' })],
    [
      'was reported by',
      (ana, ben) => ben.api.safety.report.mutate({ targetId: ana.id, reason: 'spam' }),
    ],
  ])('never someone whom the learner %s', async (_, fallOut) => {
    const [ana, ben] = await people(2);
    await gather(ana, ben);
    await fallOut(ana, ben);
    await ask(ben);
    await ask(ana);
    await pass(6);
    await pass(84);
    expect([await statesOf(ana), await statesOf(ben)]).toEqual([['expired'], ['expired']]);
  });

  test('200 learners asking at once make 100 rooms of two', async () => {
    // They are served in turn, so the last one's wait for a connection depends on the machine.
    for (const { platform } of [east, west])
      platform.db.$client.options.connectionTimeoutMillis = 0;
    const crowd = await people(200);
    for (const { socket } of crowd) socket.send({ type: 'match.request', ...ANYONE_IN_FRENCH });
    const roomIds = [];
    for (const peer of crowd) roomIds.push(await roomFound(peer));

    const sizes = [...new Set(roomIds)].map((id) => roomIds.filter((other) => other === id).length);
    expect(sizes).toEqual(Array(100).fill(2));
    expect(await Promise.all(crowd.map(isMatched))).not.toContain(true);
  });
});

describe('how a search ends', () => {
  test('it expires after 90 s, and can be matched until then', async () => {
    const [ana, ben, cleo] = await people(3);
    await ask(ana, { mode: 'text' });
    await ask(ben);
    await pass(89);
    await ask(cleo);
    expect(await isMatched(ben)).toBe(true);
    expect(await statesOf(ana)).toEqual(['waiting']);

    await pass(1);
    expect(await received(ana, 'match.expired')).toHaveLength(1);
    expect(await statesOf(ana)).toEqual(['expired']);
  });

  test('a learner who disconnects leaves the queue', async () => {
    const passing = await startSibling(east);
    const ana = await addPeer(passing);
    await ask(ana);
    await ana.socket.close();
    await passing.stop();
    expect(await statesOf(ana)).toEqual(['cancelled']);
  });

  test('a request whose server has died is offered to nobody', async () => {
    const frozen = await startSibling(east, createStoppedClock(east.clock.now()));
    await ask(await addPeer(frozen));
    const [ben] = await people(1);
    await pass(15);
    await ask(ben);

    expect([await isMatched(ben), await othersWaiting(ben)]).toEqual([false, 0]);
    await frozen.stop();
  });

  test('an auto-mute ends it, and says why', async () => {
    const [ana, ben] = await people(2);
    await ask(ana, { clientId: 'search-1' });
    await changeProfile(east.platform, ana.id, () => ({ isMuted: true }));
    await ask(ben);

    expect(await isMatched(ben)).toBe(false);
    expect(await received(ana, 'refused')).toMatchObject([
      { clientId: 'search-1', reason: 'safety:refusals.muted' },
    ]);
  });

  test('a second device takes the search over, and is not paired with the first', async () => {
    const [phone, ben] = await people(2);
    const tablet = await secondDevice(west, phone);
    await ask(phone);
    await ask(tablet);
    await phone.socket.next('match.replaced');

    await ask(ben);
    expect(await roomFound(tablet)).toBe(await roomFound(ben));
    expect(await isMatched(phone)).toBe(false);
  });

  test('a search that is sent again after its answer was lost gets the same room', async () => {
    const [ana, ben] = await people(2);
    await ask(ana, { clientId: 'search-1' });
    await ask(ben);
    const reconnected = await secondDevice(west, ana);
    await ask(reconnected, { clientId: 'search-1' });

    expect(await roomFound(reconnected)).toBe(await roomFound(ben));
    expect(await statesOf(ana)).toEqual(['matched']);
  });

  test('a cancel that comes just after the match lets the partner go at once', async () => {
    const [ana, ben] = await people(2);
    await ask(ana);
    await ask(ben);
    await join(ben, await roomFound(ben));
    ana.socket.send({ type: 'match.cancel' });
    expect(await ben.socket.next('room.left')).toMatchObject({ reason: 'noShow' });
  });

  test('a cancel racing with a match leaves nobody alone in a room', async () => {
    for (let round = 0; round < 10; round += 1) {
      const [ana, ben] = await people(2);
      await ask(ana);
      const asking = ask(ben);
      for (let delay = 0; delay < round * 2; delay += 1) await ana.socket.roundTrip();
      ana.socket.send({ type: 'match.cancel' });
      await Promise.all([asking, ana.socket.roundTrip()]);

      const [found] = await received(ben, 'match.found');
      const outcome = found ? await refusalToJoin(ben, found.roomId) : (await statesOf(ben))[0];
      expect(['noShow', 'waiting']).toContain(outcome);
      ben.socket.send({ type: 'match.cancel' });
      await ben.socket.roundTrip();
    }
  });

  test('a partner who never comes is given up on after 20 s', async () => {
    const [ana, ben] = await people(2);
    await ask(ana);
    await ask(ben);
    await join(ben, await roomFound(ben));
    await pass(20);
    expect(await received(ben, 'room.left')).toMatchObject([{ reason: 'noShow' }]);
  });
});

describe('refusals', () => {
  test.each([
    [{ minLevel: 'C1', maxLevel: 'A2' }, 'matching:refusals.levelOrder'],
    [{ lang: 'ja' }, 'matching:refusals.unknownLanguage'],
    [{ sameInterests: true }, 'matching:refusals.noInterests'],
    [{ mode: 'video' }, 'server:refusals.invalidInput'],
  ])('%j', async (wishes, reason) => {
    const [ana] = await people(1);
    await ask(ana, wishes);
    expect(await received(ana, 'refused')).toMatchObject([{ reason }]);
    expect(await statesOf(ana)).toEqual([]);
  });

  test('an auto-muted learner is not given a partner to be silent with', async () => {
    const [ana] = await people(1);
    await changeProfile(east.platform, ana.id, () => ({ isMuted: true }));
    await ask(ana);
    expect(await received(ana, 'refused')).toMatchObject([{ reason: 'safety:refusals.muted' }]);
  });
});
