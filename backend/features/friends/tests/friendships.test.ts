import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { DAY_MS } from '@/domain/durations';
import { refusal } from '@/tests/support/client';
import { befriend, refusalToTell, tell } from '@/tests/support/friends';
import { received } from '@/tests/support/rooms';
import { twoServersForFile } from '@/tests/support/twoServers';

import { reports } from '../../safety/tables';
import { afterBlock, afterRequest, standingIn } from '../friendships/rules';

const { east, people } = twoServersForFile();

const about = ({ id }) => ({ userId: id });
const standing = async (learner, other) =>
  (await learner.api.friends.relation.query(about(other))).standing;
const friendsOf = async (learner) => (await learner.api.friends.list.query({})).items;
const report = (reporter, { id }) =>
  reporter.api.safety.report.mutate({ targetId: id, reason: 'spam' });

test('a request is told once, and only its addressee can accept it', async () => {
  const [ana, ben] = await people(2);
  await ana.api.friends.request.mutate(about(ben));
  await ana.api.friends.request.mutate(about(ben));

  const person = { id: ana.id, displayName: 'Ana', avatarUrl: null, isDeleted: false };
  expect(await received(ben, 'friends.requested')).toEqual([{ type: 'friends.requested', person }]);
  expect((await ben.api.friends.requests.query({})).items).toEqual([person]);
  expect(await ben.api.friends.waiting.query()).toEqual({ requests: 1, unread: 0 });
  await expect(ana.api.friends.accept.mutate(about(ben))).rejects.toMatchObject(
    refusal('friends:refusals.noRequest')
  );

  await ben.api.friends.accept.mutate(about(ana));
  await ben.api.friends.accept.mutate(about(ana));
  expect(await friendsOf(ben)).toEqual([
    { person, isOnline: true, unreadCount: 0, lastMessage: null },
  ]);
});

test('two crossing requests make one friendship', async () => {
  const [ana, ben] = await people(2);
  await Promise.all([
    ana.api.friends.request.mutate(about(ben)),
    ben.api.friends.request.mutate(about(ana)),
  ]);

  expect(await friendsOf(ana)).toHaveLength(1);
  expect(await standing(ben, ana)).toBe('friends');
});

test('a request needs another learner, and there are 60 an hour', async () => {
  const [ana] = await people(1);
  const ask = (userId) => expect(ana.api.friends.request.mutate({ userId })).rejects;

  await ask(ana.id).toMatchObject(refusal('safety:refusals.notYourself'));
  for (let tries = 0; tries < 60; tries += 1)
    await ask(randomUUID()).toMatchObject(refusal('server:refusals.notFound'));
  await ask(randomUUID()).toMatchObject(refusal('server:refusals.tooFrequent'));
});

test('someone blocked is answered as a stranger is, and reaches nobody', async () => {
  const [ana, ben, stranger] = await people(3);
  await befriend(ana, ben);
  await tell(ben, ana, 'Hola');
  await ana.api.safety.block.mutate(about(ben));

  expect(await refusalToTell(ben, ana)).toEqual(await refusalToTell(stranger, ana));
  expect(await refusalToTell(ana, ben)).toEqual(await refusalToTell(ben, { id: randomUUID() }));
  expect(await ben.api.friends.request.mutate(about(ana))).toEqual(
    await stranger.api.friends.request.mutate(about(ana))
  );
  expect(await received(ana, 'friends.requested')).toMatchObject([{ person: { id: stranger.id } }]);
  expect(await ana.api.friends.waiting.query()).toEqual({ requests: 1, unread: 0 });
  expect((await ben.api.friends.relation.query(about(ana))).isOnline).toBe(false);
  expect((await ben.api.account.export.mutate()).friendships).toEqual([
    { userId: ana.id, standing: 'requested' },
  ]);
  await expect(ana.api.friends.accept.mutate(about(ben))).rejects.toThrow();
  await expect(ana.api.friends.request.mutate(about(ben))).rejects.toMatchObject(
    refusal('friends:refusals.unblockFirst')
  );
});

test('lifting a block does not show that there was one, and the blocker can then befriend', async () => {
  const [ana, ben] = await people(2);
  await ana.api.safety.block.mutate(about(ben));
  await ben.api.friends.request.mutate(about(ana));
  await ana.api.safety.unblock.mutate(about(ben));

  expect(await standing(ben, ana)).toBe('requested');
  expect(await received(ben, 'friends.changed')).toHaveLength(1);
  expect(await ana.api.friends.request.mutate(about(ben))).toEqual({ standing: 'friends' });
});

test.each(['declined', 'unanswered'])(
  'blocking and unblocking is no way to repeat a request that is %s',
  async (fate) => {
    const [ana, ben] = await people(2);
    await ben.api.friends.request.mutate(about(ana));
    if (fate === 'declined') await ana.api.friends.decline.mutate(about(ben));
    await ben.api.safety.block.mutate(about(ana));
    await ben.api.safety.unblock.mutate(about(ana));

    expect(await ben.api.friends.request.mutate(about(ana))).toEqual({ standing: 'requested' });
    expect(await received(ana, 'friends.requested')).toHaveLength(1);
  }
);

test('a removed friend cannot write, and a new friendship carries on the old chat', async () => {
  const [ana, ben] = await people(2);
  await befriend(ana, ben);
  await tell(ben, ana, 'uno');
  await ana.api.friends.remove.mutate(about(ben));

  expect(await friendsOf(ben)).toEqual([]);
  expect((await refusalToTell(ben, ana)).reason).toBe('friends:refusals.notFriends');
  await befriend(ben, ana);
  expect((await tell(ben, ana, 'dos')).seq).toBe(2);
});

test('friends are listed by their last message, each once across pages', async () => {
  const [ana, ...others] = await people(23);
  for (const [index, other] of others.entries())
    await (index % 2 ? befriend(ana, other) : befriend(other, ana));
  await east.advance(1);
  await tell(others[7], ana, 'uno');
  await tell(others[7], ana, 'dos');

  const first = await ana.api.friends.list.query({});
  const second = await ana.api.friends.list.query({ cursor: first.nextCursor });
  expect(first.items[0]).toMatchObject({ unreadCount: 2, lastMessage: { text: 'dos' } });
  expect(first.items[1].unreadCount).toBe(0);
  expect([...first.items, ...second.items].map(({ person }) => person.id).sort()).toEqual(
    others.map(({ id }) => id).sort()
  );
});

test('one can report who sent a request, not whom one sent it to, and the chat is the evidence', async () => {
  const [ana, ben] = await people(2);
  await ana.api.friends.request.mutate(about(ben));
  await expect(report(ana, ben)).rejects.toMatchObject(refusal('safety:refusals.notMet'));
  await report(ben, ana);

  await ben.api.friends.accept.mutate(about(ana));
  await tell(ben, ana, 'Buy my coins');
  const { id } = await report(ana, ben);
  const filed = (await east.platform.db.select().from(reports)).find((row) => row.id === id);
  expect(filed.evidence).toMatchObject([{ senderId: ben.id, text: 'Buy my coins' }]);
});

test("a deleted account's words go, and its friend keeps their own", async () => {
  const [ana, ben] = await people(2);
  await befriend(ana, ben);
  await tell(ana, ben, 'un secreto');
  await tell(ben, ana, 'vale');
  expect((await ana.api.account.export.mutate()).directMessages).toMatchObject([
    { text: 'un secreto' },
  ]);

  await ana.api.account.delete.mutate({ confirmation: 'DELETE' });
  await east.advance(0);

  expect((await ben.api.dm.list.query(about(ana))).items.map(({ text }) => text)).toEqual([
    '',
    'vale',
  ]);
  expect(await ben.api.friends.relation.query(about(ana))).toMatchObject({
    standing: 'none',
    person: { isDeleted: true, displayName: '' },
  });
});

test('a declined request looks unanswered, and can be repeated only after a week', async () => {
  const [ana, ben] = await people(2);
  await ana.api.friends.request.mutate(about(ben));
  await ben.api.friends.decline.mutate(about(ana));
  await ana.api.friends.request.mutate(about(ben));

  expect(await standing(ana, ben)).toBe('requested');
  expect(await received(ana, 'friends.changed')).toHaveLength(1);
  expect(await standing(ben, ana)).toBe('none');

  await east.advance(7 * DAY_MS);
  await ana.api.friends.request.mutate(about(ben));
  expect(await standing(ben, ana)).toBe('incoming');
});

test('whatever came before a block, no request gets through it', () => {
  const bonds = fc.record({
    sides: fc.constantFrom(['ana', 'ben'], ['ben', 'ana']),
    state: fc.constantFrom('pending', 'accepted', 'declined', 'blocked', 'ended'),
  });
  const day = (count) => new Date(count * DAY_MS);

  fc.assert(
    fc.property(
      bonds,
      fc.nat(20),
      fc.nat(20),
      ({ sides: [requesterId, addresseeId], state }, blockDay, wait) => {
        const bond = { requesterId, addresseeId, state, activeAt: day(0) };
        const blocked = afterBlock(bond, day(blockDay));
        const now = day(blockDay + wait);
        const asked = afterRequest(
          blocked,
          { requesterId: 'ben', addresseeId: 'ana', isBlocked: true },
          now
        );

        expect([standingIn(asked, 'ana', now), standingIn(asked, 'ben', now)]).toEqual([
          'none',
          'requested',
        ]);
      }
    ),
    { seed: 6 }
  );
});
