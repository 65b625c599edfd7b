import fc from 'fast-check';

import { createLocalBus } from '@/backend/adapters/localBus';
import { createStoppedClock } from '@/dev/stand-ins/clock';
import {
  AUDIO_FRAME_MS,
  AUDIO_PAYLOAD_BYTES,
  readAudioFrame,
  seatOf,
  splitAudioFrames,
  stampSeat,
  writeAudioFrame,
} from '@/schemas/audioFrame';
import { FrameChannel } from '@/schemas/socket';

import { createAudioRelay } from '..';

function message(slot = 0, claimedSeat = 0) {
  const payload = new Uint8Array(AUDIO_PAYLOAD_BYTES).fill(slot);
  const frame = writeAudioFrame({ slot, isPreRoll: false, payload });
  stampSeat(frame, claimedSeat);
  return Buffer.of(FrameChannel.roomAudio, ...frame);
}

function createConnection() {
  const messages = [];
  return {
    messages,
    sendFrame: (bytes) => messages.push(bytes),
    bufferedBytes: () => 0,
    takeFrames: () => messages.splice(0).flatMap((bytes) => splitAudioFrames(bytes.subarray(1))),
  };
}

const seating = (seat) => ({ roomId: 'a', seat, muted: false, unheardSeats: [] });

async function roomOf(size, bus = createLocalBus()) {
  const clock = createStoppedClock();
  const relay = createAudioRelay({ bus, clock });
  const members = Array.from({ length: size }, createConnection);
  await Promise.all(members.map((member, seat) => relay.seat(member, seating(seat))));
  return { clock, relay, members };
}

test("a frame is passed on as it came, under its sender's true seat", async () => {
  const { relay, members } = await roomOf(3);
  relay.forward(members[2], message(9, 1));
  expect(members.map(({ messages }) => messages)).toEqual([[message(9, 2)], [message(9, 2)], []]);
});

test('across two servers, exactly the others in the room who have no block hear the unmuted', async () => {
  const person = fc.nat(3);
  const place = fc.record({
    roomId: fc.constantFrom('a', 'b'),
    muted: fc.boolean(),
    unheardSeats: fc.array(person, { maxLength: 1 }),
  });

  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(person, fc.option(place)), { minLength: 10 }),
      async (moves) => {
        const shared = { bus: createLocalBus(), clock: createStoppedClock() };
        const relays = [createAudioRelay(shared), createAudioRelay(shared)];
        const people = Array.from({ length: 4 }, createConnection);
        const places = new Map();

        for (const [seat, next] of moves) {
          places.set(seat, next);
          if (next) await relays[seat % 2].seat(people[seat], { ...next, seat });
          else relays[seat % 2].unseat(people[seat]);
        }

        people.forEach((speaker, seat) => {
          const from = places.get(seat);
          const speak = () => relays[seat % 2].forward(speaker, message());
          if (from) speak();
          else expect(speak).toThrow();

          people.forEach((listener, other) => {
            const to = places.get(other);
            const isTogether = from && other !== seat && to?.roomId === from.roomId;
            const shouldHear = isTogether && !from.muted && !to.unheardSeats.includes(seat);
            expect(listener.takeFrames().map(seatOf)).toEqual(shouldHear ? [seat] : []);
          });
        });
      }
    )
  );
});

test('someone with no seat is refused once, since an honest app has many frames on the way', async () => {
  const { relay, members } = await roomOf(2);
  relay.unseat(members[0]);
  expect(() => relay.forward(members[0], message())).toThrow();
  relay.forward(members[0], message());
  expect(members[1].messages).toEqual([]);
});

test('a slow listener loses frames until it has drained, and holds up nobody', async () => {
  const { relay, members } = await roomOf(3);
  const [speaker, slow, quick] = members;
  slow.bufferedBytes = () => Buffer.concat(slow.messages).length;

  for (let slot = 0; slot < 100; slot++) relay.forward(speaker, message(slot));
  expect([slow.takeFrames().length, quick.takeFrames().length]).toEqual([25, 100]);

  relay.forward(speaker, message(100));
  expect(slow.messages).toEqual([message(100)]);
});

test('a stall of 10 s in every minute of speech is borne, and a flood is not', async () => {
  const { relay, members, clock } = await roomOf(2);
  async function sendAfter(waitMs) {
    await clock.advance(waitMs);
    for (let ms = 0; ms < waitMs; ms += AUDIO_FRAME_MS) relay.forward(members[0], message());
  }

  for (let minute = 0; minute < 3; minute++) {
    await sendAfter(10_000);
    for (let second = 10; second < 60; second++) await sendAfter(1000);
  }
  expect(members[1].takeFrames()).toHaveLength(9000);

  await expect(sendAfter(60_000)).rejects.toMatchObject({
    body: { reason: 'server:refusals.tooFrequent' },
  });
  await relay.seat(members[0], { ...seating(0), roomId: 'b' });
  expect(() => relay.forward(members[0], message())).toThrow();
});

test("a large room gets each speaker's frames in pairs, and the odd one out soon after", async () => {
  const { relay, members, clock } = await roomOf(8);
  for (const slot of [0, 1, 2])
    [0, 1].forEach((seat) => relay.forward(members[seat], message(slot)));
  expect(members[7].messages).toHaveLength(2);

  await clock.advance(2 * AUDIO_FRAME_MS);
  const describeFrame = (frame) => `${seatOf(frame)}:${readAudioFrame(frame).slot}`;
  expect(members[7].takeFrames().map(describeFrame).join(' ')).toBe('0:0 0:1 1:0 1:1 0:2 1:2');
  expect(members[0].takeFrames().map(describeFrame).join(' ')).toBe('1:0 1:1 1:2');
});

test('a room holds one subscription while anyone is in it, and tries again after a failure', async () => {
  const unsubscribe = jest.fn();
  const subscribe = jest
    .fn()
    .mockRejectedValueOnce(new Error('down'))
    .mockResolvedValue(unsubscribe);
  const { relay } = await roomOf(0, { subscribe });
  const members = [createConnection(), createConnection()];

  await expect(relay.seat(members[0], seating(0))).rejects.toThrow('down');
  await Promise.all(members.map((member, seat) => relay.seat(member, seating(seat))));
  members.forEach(relay.unseat);
  await new Promise(setImmediate);
  expect([subscribe.mock.calls.length, unsubscribe.mock.calls.length]).toEqual([2, 1]);
});
