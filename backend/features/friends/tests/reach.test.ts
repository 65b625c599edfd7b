import { createStoppedClock } from '@/dev/stand-ins/clock';
import { refusal } from '@/tests/support/client';
import { befriend } from '@/tests/support/friends';
import { addPeer, join, received, secondDevice, startSibling } from '@/tests/support/rooms';
import { twoServersForFile } from '@/tests/support/twoServers';

const { east, people, pass } = twoServersForFile();

describe('presence', () => {
  const seesOnline = async (learner, { id }) =>
    (await learner.api.friends.relation.query({ userId: id })).isOnline;

  test('a friend is online until the last of their devices has gone', async () => {
    const [north, south] = [await startSibling(east), await startSibling(east)];
    const [ana] = await people(1);
    const ben = await addPeer(north);
    await secondDevice(south, ben);
    await befriend(ana, ben);

    await north.stop();
    await pass(30);
    expect(await seesOnline(ana, ben)).toBe(true);
    await south.stop();
    expect(await seesOnline(ana, ben)).toBe(false);
  });

  test('the learners of a server that has died are offline within 15 s', async () => {
    const dead = await startSibling(east, createStoppedClock(east.clock.now()));
    const [ana] = await people(1);
    const ben = await addPeer(dead);
    await befriend(ana, ben);
    expect(await seesOnline(ana, ben)).toBe(true);

    await pass(15);
    expect(await seesOnline(ana, ben)).toBe(false);
    await dead.stop();
  });
});

describe('invitations', () => {
  const invite = (from, { id }) =>
    from.api.invitations.send.mutate({ userId: id, lang: 'fr', mode: 'text' });
  const over = refusal('friends:refusals.invitationOver');

  test('an answer after 50 s opens one room for the two', async () => {
    const [ana, ben, stranger] = await people(3);
    await expect(invite(ana, ben)).rejects.toMatchObject(refusal('friends:refusals.notFriends'));
    await befriend(ana, ben);
    const invitation = await invite(ana, ben);
    await pass(50);

    await stranger.api.invitations.dismiss.mutate(invitation);
    for (const { api } of [ana, stranger])
      await expect(api.invitations.accept.mutate(invitation)).rejects.toMatchObject(over);
    const { roomId } = await ben.api.invitations.accept.mutate(invitation);
    expect(await ben.api.invitations.accept.mutate(invitation)).toEqual({ roomId });
    expect(await ana.api.invitations.list.query()).toMatchObject([{ roomId }]);

    await join(ana, roomId);
    expect((await join(ben, roomId)).room).toMatchObject({ state: 'live', mode: 'text' });
  });

  test.each([
    ['is turned down', ({ ben, invitation }) => ben.api.invitations.dismiss.mutate(invitation)],
    ['meets a block', ({ ana, ben }) => ben.api.safety.block.mutate({ userId: ana.id })],
    ['has waited a minute', () => pass(60)],
  ])('one that %s is over, and its sender is told', async (_name, end) => {
    const [ana, ben] = await people(2);
    await befriend(ana, ben);
    const invitation = await invite(ana, ben);
    await end({ ana, ben, invitation });

    expect(await received(ana, 'invitations.changed')).toHaveLength(2);
    expect(await ana.api.invitations.list.query()).toEqual([]);
    await expect(ben.api.invitations.accept.mutate(invitation)).rejects.toMatchObject(over);
  });
});
