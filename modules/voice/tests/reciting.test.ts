import { recite } from '@/lib/speech/recite';

import { pickUp } from './calling';

const LINE = { text: 'Buenos días.', lang: 'es' };
const settle = () => new Promise(setImmediate);

test("a line is played in the server's voice, for free, in place of the one before", async () => {
  const phone = await pickUp();
  const first = recite(phone, LINE);
  const second = recite(phone, LINE);
  await new Promise((resolve) => phone.realtime.on('speech.done', resolve));

  expect(await phone.secondsChargedIn(1000)).toBe(0);
  expect(phone.callAudio.run(5000).some(Boolean)).toBe(true);
  expect([await first.outcome, await second.outcome]).toEqual(['stopped', 'heard']);
  await settle();
  expect(phone.callAudio.isOpen()).toBe(false);
});

test('offline the device says it, and a device with no voice owns up', async () => {
  const phone = await pickUp();
  phone.realtime.disconnect();
  recite(phone, { ...LINE, isSlow: true });
  await settle();
  expect(phone.speaker.said).toEqual([{ ...LINE, rate: 0.7 }]);

  phone.speaker.voices = [];
  expect(await recite(phone, LINE).outcome).toBe('unheard');
});
