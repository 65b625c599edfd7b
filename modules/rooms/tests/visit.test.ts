import { randomUUID } from 'node:crypto';

import { createCallAudioStandIn } from '@/dev/stand-ins/callAudio';
import { createRoomAudio } from '@/lib/audio/roomAudio';
import { appLinksForFile, until } from '@/tests/support/appLink';
import { ask, createRoom, gather, join, received, roomFound, write } from '@/tests/support/rooms';
import { twoServersForFile } from '@/tests/support/twoServers';

import { Visit } from '../logic/visit';

const { east, people, pass } = twoServersForFile();
const linkApp = appLinksForFile();

const LOUD_TONE = Float32Array.from({ length: 3200 }, (_, index) => 0.5 * Math.sin(index / 8));

/** The app of a learner, on its way into a room. */
async function visitOf(learner, roomId, { app, microphone = 'granted' } = {}) {
  const link = app ?? (await linkApp(east, learner));
  const { realtime, clock } = link;
  const callAudio = Object.assign(createCallAudioStandIn(), { microphone });
  const openAudio = () => createRoomAudio({ callAudio, realtime, notice: { title: '', text: '' } });
  const visit = new Visit({
    realtime,
    clock,
    roomId,
    learnerId: learner.id,
    openAudio,
    newId: randomUUID,
  });
  visit.enter();

  return {
    visit,
    link,
    callAudio,
    reaches: (status) => until(visit.store, (state) => state.status === status),
    lines: () => visit.chat.lines.getState().map(({ text, status }) => `${text}: ${status}`),
    async isHeardBy({ socket }) {
      await link.roundTrip();
      callAudio.run(200);
      callAudio.say(LOUD_TONE);
      callAudio.run(200);
      await link.roundTrip();
      await socket.roundTrip();
      return socket.frames.splice(0).length > 0;
    },
  };
}

/** Ben is in the 1:1 room already, and Ana is expected. */
async function matched(wishes) {
  const [ana, ben] = await people(2);
  await ask(ana, wishes);
  await ask(ben, wishes);
  const roomId = await roomFound(ben);
  await join(ben, roomId);
  return { ana, ben, roomId };
}

test('a call is heard at once and after a reconnect, and Leave turns the microphone off', async () => {
  const { ana, ben, roomId } = await matched();
  const { visit, link, callAudio, reaches, isHeardBy } = await visitOf(ana, roomId);
  expect(await isHeardBy(ben)).toBe(true);

  await link.cut();
  await link.mend();
  await reaches('inside');
  expect(await isHeardBy(ben)).toBe(true);

  visit.leave();
  expect(await ben.socket.next('room.left')).toMatchObject({ reason: 'partnerLeft' });
  expect(callAudio.isOpen()).toBe(false);
});

test('mute pressed while joining holds, and no frame is relayed', async () => {
  const { ana, ben, roomId } = await matched();
  const { visit, isHeardBy } = await visitOf(ana, roomId);
  expect(visit.store.getState().status).toBe('joining');
  visit.setMuted(true);

  expect(await isHeardBy(ben)).toBe(false);
  expect((await received(ben, 'room.changed')).at(-1).room.members[0].muted).toBe(true);
  visit.setMuted(false);
  expect(await isHeardBy(ben)).toBe(true);
});

test('mute pressed before a reconnect holds, though the server never got the press', async () => {
  const { ana, ben, roomId } = await matched();
  const { visit, link, reaches, isHeardBy } = await visitOf(ana, roomId);
  await reaches('inside');
  await link.cut();
  visit.setMuted(true);
  await link.mend();

  expect(await reaches('inside')).toMatchObject({
    muted: true,
    room: { members: [{ muted: true }, {}] },
  });
  expect(await isHeardBy(ben)).toBe(false);
});

test('what both sides wrote during a drop arrives once, in order', async () => {
  const { ana, ben, roomId } = await matched({ mode: 'text' });
  const { visit, link, callAudio, reaches, lines } = await visitOf(ana, roomId);
  await reaches('inside');
  visit.chat.send('un');
  await ben.socket.next('room.message');

  await link.cut();
  await write(ben, roomId, 'deux');
  visit.chat.send('trois');
  await link.mend();
  visit.chat.send('quatre');
  await reaches('inside');
  await link.roundTrip();

  expect(lines()).toEqual(['un', 'deux', 'trois', 'quatre'].map((text) => `${text}: delivered`));
  expect(await received(ben, 'room.message')).toMatchObject([
    { text: 'trois' },
    { text: 'quatre' },
  ]);
  expect(callAudio.isOpen()).toBe(false);
});

test('a refused message stays, and can be sent again', async () => {
  const { ana, roomId } = await matched();
  const { visit, link, reaches, lines } = await visitOf(ana, roomId);
  await reaches('inside');
  for (let count = 1; count <= 31; count += 1) visit.chat.send(`${count}`, `id-${count}`);
  await link.roundTrip();
  expect(lines().slice(29)).toEqual(['30: delivered', '31: refused']);

  await pass(60);
  visit.chat.send('31', 'id-31');
  await link.roundTrip();
  expect(lines().slice(29)).toEqual(['30: delivered', '31: delivered']);
});

test('after 20 s without a link the visit is over', async () => {
  const { ana, roomId } = await matched();
  const { visit, link, reaches } = await visitOf(ana, roomId);
  await reaches('inside');
  await link.cut();

  await link.clock.advance(19_000);
  expect(visit.store.getState().status).toBe('reconnecting');
  await link.clock.advance(1000);
  expect(visit.store.getState()).toMatchObject({ status: 'over', ending: 'dropped' });
});

test('a device that was offline does not take its seat back from the one that replaced it', async () => {
  const { ana, ben, roomId } = await matched();
  const phone = await visitOf(ana, roomId);
  await phone.reaches('inside');
  await phone.link.cut();
  const tablet = await visitOf(ana, roomId);
  await tablet.reaches('inside');
  await phone.link.mend();

  expect(await phone.reaches('over')).toMatchObject({ ending: 'elsewhere' });
  expect(await tablet.isHeardBy(ben)).toBe(true);
});

test('opening another room on the same device ends the first visit and its sound', async () => {
  const { ana, roomId } = await matched();
  const first = await visitOf(ana, roomId);
  await first.reaches('inside');
  await visitOf(ana, await createRoom(ana), { app: first.link });
  await first.link.roundTrip();

  expect(first.visit.store.getState()).toMatchObject({ ending: 'elsewhere' });
  expect(first.callAudio.isOpen()).toBe(false);
});

test('leaving and entering again before any answer has come ends up inside', async () => {
  const [ana, ben] = await people(2);
  const { visit, link } = await visitOf(ana, await gather(ben));
  visit.leave();
  visit.enter();
  await link.roundTrip();
  expect(visit.store.getState()).toMatchObject({ status: 'inside', muted: true });
});

test('with no microphone, the partner sees the learner as muted', async () => {
  const { ana, ben, roomId } = await matched();
  const { visit } = await visitOf(ana, roomId, { microphone: 'denied' });
  await ben.socket.next('room.changed', ({ room }) => room.members[0].muted);
  expect(visit.store.getState()).toMatchObject({ status: 'inside', muted: true });
});
