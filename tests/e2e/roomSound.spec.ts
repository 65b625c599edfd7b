import { synthesise } from '@/dev/stand-ins/speech';
import { levelOf } from '@/lib/audio/levels';
import { ROOM_SAMPLE_RATE_HZ } from '@/lib/audio/timing';
import { launchSpeaking } from '@/tests/support/audio/fakeMicrophone';
import { installRecorder } from '@/tests/support/audio/pageRecorder';
import { shareHeard } from '@/tests/support/audio/shareHeard';
import { soundOf } from '@/tests/support/audio/tapes';
import { createRoom, FRENCH_B1 } from '@/tests/support/rooms';

import { test as base, expect } from './support';
import { watchForFaults } from './support/faults';
import { storageOf } from './support/storage';

const button = (page, name) => page.getByRole('button', { name, exact: true });

// Chromium wants a tap before it plays, and takes any look that Playwright has at the page for one.
async function openUntouched(page, roomPath) {
  await page.addInitScript(() => {
    const isPaused = () => document.body?.innerText.includes('Resume sound');
    const watch = setInterval(() => {
      if (!isPaused()) return;
      clearInterval(watch);
      console.info('paused');
    }, 100);
  });
  await Promise.all([
    page.waitForEvent('console', (line) => line.text() === 'paused'),
    page.goto(roomPath),
  ]);
}

const test = base.extend({
  /** The learner on `page` listens there, with the microphone denied. */
  async roomPath({ page, learner }, provide) {
    const roomPath = `/rooms/${await createRoom(learner)}`;
    await page.addInitScript(installRecorder);
    await openUntouched(page, roomPath);
    await button(page, 'Resume sound').click();
    await provide(roomPath);
  },

  /** Joins from a Chromium of its own, since a browser has only one fake microphone. */
  async joinSaying({ server, faults, roomPath }, provide) {
    const browsers = [];
    await provide(async (displayName, speech, prepare = () => {}) => {
      const learner = await server.addLearner({ ...FRENCH_B1, displayName });
      const browser = await launchSpeaking(speech);
      browsers.push(browser);
      const context = await browser.newContext({
        storageState: storageOf(server.url, learner),
        permissions: ['microphone'],
      });
      watchForFaults(context, faults);
      const page = await context.newPage();
      await page.addInitScript(prepare);
      await page.goto(server.url + roomPath);
      return page;
    });
    await Promise.all(browsers.map((browser) => browser.close()));
  },
});

test.use({ profile: FRENCH_B1 });

const benSays = () =>
  synthesise('Bonjour, je vais souvent au cinéma.', 'fr', { sampleRateHz: ROOM_SAMPLE_RATE_HZ });
// Made at a lower rate than it is played at, so that her voice is higher than his.
const cleoSays = () =>
  synthesise('Moi, je préfère les livres.', 'fr', { sampleRateHz: 10_000, speed: 0.6 });

/** Gives a function that returns all that the page has played from now on. */
async function listen(page) {
  const take = () => page.evaluate(() => window.recorder.take().played);
  const pieces = [];
  await take();
  return async () => {
    const tape = await take();
    pieces.push(...(tape?.pieces ?? []));
    return tape ? soundOf({ ...tape, pieces }) : new Float32Array(0);
  };
}

async function expectToHear(page, ...speeches) {
  // Where two speak at once, each drowns some of the other's syllables.
  const leastShare = speeches.length > 1 ? 0.5 : 0.8;
  const played = await listen(page);
  for (const speech of speeches) {
    await expect.poll(async () => shareHeard(speech, await played())).toBeGreaterThan(leastShare);
  }
  return played();
}

async function expectSilenceDuring(page, speech) {
  const played = await listen(page);
  let sound;
  await expect.poll(async () => (sound = await played()).length).toBeGreaterThan(speech.length);
  expect(levelOf(sound)).toBe(0);
}

test("speech comes out of another browser, two speakers' at once, and none when muted", async ({
  page,
  joinSaying,
}) => {
  const [his, hers] = [await benSays(), await cleoSays()];
  const [ben, cleo] = await Promise.all([joinSaying('Ben', his), joinSaying('Cleo', hers)]);
  await expect(button(page, 'Cleo, Muted')).toBeVisible();

  await button(ben, 'Unmute').click();
  await expect(button(page, 'Ben, Speaking')).toBeVisible();
  const benAlone = await expectToHear(page, his);
  expect(shareHeard(hers, benAlone)).toBeLessThan(0.2);

  await button(cleo, 'Unmute').click();
  await expectToHear(page, his, hers);

  for (const speaker of [ben, cleo]) await button(speaker, 'Mute').click();
  for (const name of ['Ben', 'Cleo']) await expect(button(page, `${name}, Muted`)).toBeVisible();
  await expect(() => expectSilenceDuring(page, his)).toPass({ timeout: 20_000 });
});

test('a browser that can capture only through a worklet is heard, after a stall too, until it leaves', async ({
  page,
  link,
  joinSaying,
}) => {
  const his = await benSays();
  const ben = await joinSaying('Ben', his, () => {
    delete window.MediaStreamTrackProcessor;
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (wishes) =>
      (window.microphone = await getUserMedia(wishes));
  });
  const microphone = () =>
    ben.evaluate(() =>
      window.microphone
        .getTracks()
        .map((track) => [track.readyState, track.getSettings().echoCancellation])
    );

  await button(ben, 'Unmute').click();
  await expect(button(page, 'Ben, Speaking')).toBeVisible();
  expect(await microphone()).toEqual([['live', true]]);

  link.stall();
  await expect(() => expectSilenceDuring(page, his.subarray(-ROOM_SAMPLE_RATE_HZ))).toPass({
    timeout: 20_000,
  });
  link.restore();
  await expectToHear(page, his);

  await button(ben, 'Leave').click();
  await expect.poll(async () => (await microphone())[0][0]).toBe('ended');
});

test('others are heard while the microphone question is open, and a late answer is let go', async ({
  joinSaying,
}) => {
  const his = await benSays();
  const ben = await joinSaying('Ben', his);
  const cleo = await joinSaying('Cleo', his, () => {
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (wishes) => {
      await new Promise((resolve) => (window.allow = resolve));
      return (window.microphone = await getUserMedia(wishes));
    };
  });

  await button(ben, 'Unmute').click();
  await expect(async () => {
    if (await button(cleo, 'Resume sound').isVisible()) await button(cleo, 'Resume sound').click();
    await expect(button(cleo, 'Ben, Speaking')).toBeVisible({ timeout: 1000 });
  }).toPass({ timeout: 20_000 });

  await button(cleo, 'Leave').click();
  await cleo.evaluate(() => window.allow());
  await expect
    .poll(() => cleo.evaluate(() => window.microphone?.getTracks()[0].readyState))
    .toBe('ended');
});
