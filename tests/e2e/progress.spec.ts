import { addToTallies, recordPractice } from '@/backend/features/progress';
import { expect, expectAccessible, test } from '@/tests/e2e/support';
import { moveToNextNoon } from '@/tests/support/noon';

test('Progress follows practice as it happens, and its chart can be read aloud', async ({
  page,
  server,
  learner,
}) => {
  await moveToNextNoon(server);
  await page.goto('/progress');
  await expect(page.getByText('60 s of practice or 5 messages')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Start practising' })).toBeVisible();

  const learnerId = learner.id;
  await recordPractice(server.platform, { learnerId, partner: 'tutor', seconds: 600 });
  await recordPractice(server.platform, { learnerId, partner: 'people', seconds: 1200 });

  await expect(page.getByText('Today counts toward your streak.')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Total hours' })).toContainText('0.5');
  await expect(
    page.getByRole('img', { name: '10 min with Wren, 20 min with people' })
  ).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Locked: 0.5 of 10' })).toBeVisible();
  await expectAccessible(page);
});

test('a badge is celebrated once, also one that was earned while the app was closed', async ({
  page,
  server,
  learner,
}) => {
  await addToTallies(server.platform, learner.id, { lessons: 1 });
  await page.goto('/progress');
  await expect(page.getByText('New badge: Step by step')).toBeVisible();

  await addToTallies(server.platform, learner.id, { rooms: 1 });
  await expect(page.getByText('New badge: In the chorus')).toBeVisible();
  await expect(page.getByRole('group', { name: 'In the chorus' })).toContainText('Earned');

  await expect(page.getByText('New badge')).toBeHidden();
  await expect.poll(() => learner.api.progress.newBadges.query()).toEqual([]);
});

test('a badge lets touches through, and goes at once when dismissed', async ({
  page,
  server,
  learner,
}) => {
  // The banner's own 4 seconds never end, so only the button can take it away.
  await page.addInitScript(() => {
    const setTimer = window.setTimeout;
    window.setTimeout = (task, ms, ...rest) => (ms === 4000 ? 0 : setTimer(task, ms, ...rest));
  });
  await addToTallies(server.platform, learner.id, { lessons: 1 });
  await page.goto('/history');
  const news = page.getByText('New badge: Step by step');
  await expect(news).toBeVisible();
  await expectAccessible(page);

  const takesTouches = await news.evaluate((text) => {
    const { x, y, width, height } = text.getBoundingClientRect();
    const touched = document.elementFromPoint(x + width / 2, y + height / 2);
    return text.closest('[aria-live]').contains(touched);
  });
  expect(takesTouches).toBe(false);

  await page.getByRole('button', { name: 'Dismiss' }).click();
  await expect(news).toBeHidden();
  await expect.poll(() => learner.api.progress.newBadges.query()).toEqual([]);
});
