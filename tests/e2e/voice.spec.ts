import { expect, expectAccessible, test } from '@/tests/e2e/support';
import { installRecorder } from '@/tests/support/audio/pageRecorder';
import { buy } from '@/tests/support/credits';

import { playedClipsOf } from './support/playedClips';
import { expectStatus, speak, startCall } from './voiceSteps';

test.use({ permissions: ['microphone'] });

const SAME_SOUND = 0.85;

/** The sound that arrives over the socket, by sentence. */
function watchSentences(page) {
  const sounds = new Map();
  let frames = [];
  page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => {
      if (typeof payload !== 'string') return frames.push(payload.subarray(1));
      const event = JSON.parse(payload);
      if (event.type === 'speech.sentence') sounds.set(event.text.trim(), (frames = []));
    })
  );
  return (sentence) => Buffer.concat(sounds.get(sentence));
}

test('a three-turn call plays in order, stops at a cut-in, and can be replayed', async ({
  page,
  server,
  learner,
}) => {
  const heard = [
    'Vaya, lo siento mucho.',
    '¿Trabajas todos los días?',
    'Perfecto, entonces hablamos mañana.',
  ];
  const talkedOver =
    'El trabajo en un hospital es muy duro, porque los turnos son largos, hay poca gente, los enfermos necesitan mucha atención y casi nunca queda tiempo para descansar o para comer con calma.';
  const cutOff = '¿Cuántos años llevas trabajando allí?';
  const answerWith = (reply) => server.tutor.script({ output: { reply, corrections: [] } });
  const soundOf = watchSentences(page);
  await page.addInitScript(installRecorder);
  await buy(learner);
  await startCall(page);
  await expectStatus(page, 'Listening…');

  answerWith(`${heard[0]} ${heard[1]}`);
  await speak(page, 'estoy cansado');
  await expectStatus(page, 'Wren is speaking');
  await expectStatus(page, 'Listening…');

  answerWith(`${talkedOver} ${cutOff}`);
  await speak(page, 'soy enfermero');
  await expectStatus(page, 'Wren is speaking');
  const secondsLeft = async () => (await learner.api.billing.summary.query()).voiceSeconds;
  await expect.poll(secondsLeft).toBeLessThanOrEqual((await secondsLeft()) - 6);

  answerWith(heard[2]);
  await speak(page, 'tengo prisa');
  await expect(page.getByText(heard[2])).toBeVisible();
  await expectStatus(page, 'Listening…');
  await page.getByRole('button', { name: 'Hang up' }).click();
  await expect(page).toHaveURL(/\/sessions\//);

  const findPlayed = await playedClipsOf(page);
  const matches = heard.map((sentence) => findPlayed(soundOf(sentence)));
  const positions = matches.map(({ position }) => position);
  for (const { fit } of matches) expect(fit).toBeGreaterThan(SAME_SOUND);
  expect(positions).toEqual(positions.toSorted((a, b) => a - b));
  expect(findPlayed(soundOf(cutOff)).fit).toBeLessThan(SAME_SOUND);

  for (const words of ['estoy cansado', 'soy enfermero', 'tengo prisa']) {
    await expect(page.getByText(words, { exact: true })).toBeVisible();
  }
  const callsBefore = server.speech.requests.length;
  await page.getByRole('button', { name: 'Play', exact: true }).first().click();
  await expect(page.getByRole('button', { name: 'Stop playing' })).toBeVisible();
  await expect.poll(() => server.speech.requests.length).toBeGreaterThan(callsBefore);
});

test('a held microphone, a model error, hints and a drop each leave a way on', async ({
  page,
  server,
  learner,
  link,
}) => {
  await buy(learner);
  await startCall(page);
  await page.getByRole('radio', { name: 'Hold' }).click();
  await expectStatus(page, 'Hold the microphone and speak');

  server.tutor.script({ status: 500 });
  await speak(page, 'yo soy cansado');
  await page.getByRole('button', { name: 'Hold to talk' }).hover();
  await page.mouse.down();
  await expect(page.getByRole('log').getByText('yo soy cansado')).toBeVisible();
  await page.mouse.up();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByRole('group', { name: 'Correction' })).toBeVisible();

  await page.getByRole('button', { name: 'Hint' }).click();
  const hints = page.getByRole('dialog');
  await expect(hints.getByRole('button', { name: 'Play' })).toHaveCount(3);
  await hints.getByRole('button', { name: 'Play' }).first().click();
  await expect(hints.getByRole('button', { name: 'Stop playing' })).toBeVisible();
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await expectStatus(page, 'Hold the microphone and speak');
  await expectAccessible(page);

  link.cut();
  await expectStatus(page, 'Reconnecting. No time is used.');
  link.restore();
  await page.getByRole('button', { name: 'Hold to talk' }).focus();
  await page.keyboard.down('Space');
  await expectStatus(page, 'Listening…');
  await page.keyboard.up('Space');
  await expectStatus(page, 'Hold the microphone and speak');
});

test('starting a call with no credit opens the Paywall, and comes back', async ({ page }) => {
  await page.goto('/voice');
  await page.getByRole('button', { name: 'Start call' }).click();
  await page.getByRole('button', { name: 'Buy Instant Session' }).click();

  await page.getByRole('button', { name: 'Start call' }).click();
  await expectStatus(page, 'Wren is speaking');
});
