import { expect, test } from '@/tests/e2e/support';
import { buy } from '@/tests/support/credits';

import { expectStatus } from './voiceSteps';

test.use({ permissions: ['microphone'], serverOptions: { ports: { tutorVoice: null } } });

/** Runs in the page. Headless Chromium has the Web Speech API, but nothing behind it. */
function addSpeechEngines() {
  window.spoken = [];
  speechSynthesis.getVoices = () => [{ lang: 'es-ES' }];
  speechSynthesis.speak = (utterance) => {
    window.spoken.push(`${utterance.lang}: ${utterance.text}`);
    setTimeout(utterance.onend);
  };

  window.webkitSpeechRecognition = class extends EventTarget {
    start() {
      window.sayAloud = (transcript) => {
        const heard = { resultIndex: 0, results: [[{ transcript }]] };
        this.dispatchEvent(Object.assign(new Event('result'), heard));
      };
    }
    abort() {
      window.sayAloud = undefined;
      this.dispatchEvent(new Event('end'));
    }
  };
}

test("with no speech server, a call runs on the browser's recogniser and voice", async ({
  page,
  server,
  learner,
}) => {
  await buy(learner);
  await page.addInitScript(addSpeechEngines);
  await page.goto('/voice');
  await page.getByRole('button', { name: 'Start call' }).click();
  await expectStatus(page, 'Listening…');

  server.tutor.script({ output: { reply: '¡Qué bien! ¿Cómo se llama?', corrections: [] } });
  await page.evaluate(() => window.sayAloud('tengo un gato'));
  await expect(page.getByText('tengo un gato')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => window.spoken.slice(-2)))
    .toEqual(['es-ES: ¡Qué bien!', 'es-ES: ¿Cómo se llama?']);

  await page.getByRole('button', { name: 'Back' }).click();
  await page.waitForFunction(() => window.sayAloud === undefined);
});

test('with no voice in the browser either, that is said before the call', async ({ page }) => {
  await page.goto('/voice');
  await expect(page.getByText('This device has no voice for Spanish')).toBeVisible();
  await page.getByRole('button', { name: 'Go on with captions' }).click();
  await expect(page.getByRole('button', { name: 'Start call' })).toBeVisible();
});
