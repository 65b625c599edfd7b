import fc from 'fast-check';

import { isAudioFrame, seatOf } from '@/schemas/audioFrame';
import { FrameChannel } from '@/schemas/socket';
import { buy } from '@/tests/support/credits';
import { addPeer, gather, setMuted } from '@/tests/support/rooms';

import { brokenEvents, frames, socketEvents } from './messages';
import { watchedServer } from './watchedServer';

const ROUNDS = 15;
const MESSAGES_A_ROUND = 40;

const server = watchedServer();

async function addCaller() {
  const peer = await addPeer(server);
  await buy(peer);
  const call = await peer.api.tutor.start.mutate({ kind: 'voice', lang: 'fr' });
  return { ...peer, sessionIds: [call.id] };
}

async function dial({ api, socket, sessionIds }) {
  const { id } = await api.tutor.start.mutate({ kind: 'voice', lang: 'fr' });
  sessionIds.push(id);
  socket.send({ type: 'voice.start', sessionId: id });
  await socket.roundTrip();
}

async function expectFairCharge({ api, sessionIds }, elapsedSeconds) {
  const { messages, voiceSeconds } = await api.billing.summary.query();
  const { items } = await api.billing.usage.query({});
  const chargedSeconds = 900 - voiceSeconds;

  expect(messages).toBe(60);
  expect(chargedSeconds).toBeGreaterThan(0);
  expect(chargedSeconds).toBeLessThanOrEqual(elapsedSeconds);
  expect(items.length).toBeLessThanOrEqual(sessionIds.length);
  expect(items.reduce((sum, line) => sum + line.voiceSeconds, 0)).toBe(chargedSeconds);
}

test.each([1, 2, 3])(
  'two friends who send anything at all break nothing (seed %i)',
  async (seed) => {
    const people = await Promise.all([addCaller(), addCaller(), addCaller()]);
    const [ana, ben, bystander] = people;
    const roomId = await gather(...people);
    await ana.api.friends.request.mutate({ userId: ben.id });
    await ben.api.friends.accept.mutate({ userId: ana.id });
    const everyoneAnswers = () => Promise.all(people.map(({ socket }) => socket.roundTrip()));

    for (let round = 0; round < ROUNDS; round += 1) {
      if (round % 3 === 0) await Promise.all([dial(ana), dial(ben)]);
      await server.advance(2000);

      const userId = people.map(({ id }) => id);
      const sessionId = people.map(({ sessionIds }) => sessionIds.at(-1));
      const ids = { userId, toId: userId, sessionId, roomId: [roomId] };
      const events = { weight: 10, arbitrary: socketEvents(ids) };
      const sendings = fc.tuple(fc.constantFrom(ana, ben), fc.oneof(events, brokenEvents, frames));
      const sample = { seed: seed * ROUNDS + round, numRuns: MESSAGES_A_ROUND, unbiased: true };
      for (const [{ socket }, message] of fc.sample(sendings, sample)) socket.raw.send(message);
      await everyoneAnswers();
    }

    const reached = [ana, ben].flatMap(({ socket }) => socket.unread.map(({ type }) => type));
    expect(reached).toEqual(expect.arrayContaining(['refused', 'room.message', 'dm.sent']));

    await Promise.all(people.map(({ socket }) => socket.close()));
    await server.advance(3_600_000);
    for (const caller of [ana, ben]) await expectFairCharge(caller, ROUNDS * 2);
    expect(await bystander.api.billing.summary.query()).toMatchObject({
      messages: 60,
      voiceSeconds: 900,
    });
  }
);

test("of any frames, only whole ones are passed on, and only from their sender's seat", async () => {
  const [ana, ben] = [await addPeer(server), await addPeer(server)];
  await setMuted(ben, await gather(ana, ben), false);
  const sent = [new Uint8Array(), ...fc.sample(frames, 300)];

  for (const frame of sent) ben.socket.raw.send(frame);
  await ben.socket.roundTrip();
  await ana.socket.roundTrip();

  const whole = sent.filter(
    (frame) => frame[0] === FrameChannel.roomAudio && isAudioFrame(frame.subarray(1))
  );
  expect(whole.length).toBeGreaterThan(10);
  expect(ana.socket.frames.map((frame) => seatOf(frame.subarray(1)))).toEqual(whole.map(() => 1));
});
