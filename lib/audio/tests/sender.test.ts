import { readAudioFrame } from '@/schemas/audioFrame';

import { decode } from '../codec';
import { createSender } from '../sender';
import { cut, join, noise, silence, strengthAt, tone } from './signals';

function setUp() {
  const sent = [];
  return { sent, sender: createSender((bytes) => sent.push(readAudioFrame(bytes))) };
}

test.each([
  ['silence', silence(2000)],
  ['the steady noise of a room', noise(0.02, 2000)],
])('nothing is sent in %s', (_, sound) => {
  const { sent, sender } = setUp();
  sender.capture(sound);
  expect(sent).toEqual([]);
});

test.each([128, 441, 4000])(
  'from pieces of %d, a word goes with 40 ms before and 300 after',
  (size) => {
    const { sent, sender } = setUp();
    cut(join(silence(1000), tone(200, 100), silence(1000)), size).forEach(sender.capture);

    expect(sent.map(({ slot }) => slot)).toEqual(Array.from({ length: 22 }, (_, i) => 48 + i));
    expect(sent.filter(({ isPreRoll }) => isPreRoll).map(({ slot }) => slot)).toEqual([48, 49]);
    expect(sender.isSpeaking()).toBe(false);
  }
);

test('a soft voice is sent in a quiet room, and a held note for as long as it lasts', () => {
  const { sent, sender } = setUp();
  sender.capture(join(noise(0.002, 500), tone(200, 100, { peak: 0.008 })));
  expect(sent.splice(0)).toHaveLength(7);

  sender.capture(tone(200, 5000));
  expect(sent).toHaveLength(250);
});

test('skipped time counts in the slots, and nothing from before it goes as pre-roll', () => {
  const { sent, sender } = setUp();
  sender.capture(silence(100));
  sender.skip(silence(900).length);
  sender.capture(tone(200, 20));

  expect(sent).toMatchObject([{ slot: 50, isPreRoll: false }]);
  expect(strengthAt(200, decode(sent[0].payload))).toBeCloseTo(0.3, 2);
});
