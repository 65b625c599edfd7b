import { DAY_MS } from '@/domain/durations';
import { befriend, tell } from '@/tests/support/friends';
import { addPeer, FRENCH_B1 } from '@/tests/support/rooms';

import { expect, expectAccessible, test } from './support';

const permissions = ['microphone'];
test.use({ profile: FRENCH_B1, permissions });

const button = (page, name) => page.getByRole('button', { name, exact: true });
const topicOn = (page) => page.getByRole('group', { name: 'Topic card' }).locator('[lang=fr]');
// In a role play, the line after it differs between the two.
const promptOn = (page) => topicOn(page).first().innerText();

async function suggestFix(page, corrected) {
  await button(page, 'Suggest a fix').click();
  await page.getByRole('textbox', { name: 'How it should be' }).fill(corrected);
  await page.getByRole('textbox', { name: 'Why (optional)' }).fill('Hunger goes with avoir.');
  await expectAccessible(page);
  await button(page, 'Send fix').click();
  await expect(page.getByRole('group', { name: 'Correction' })).toContainText('Your fix');
}

test("two partners see one topic card, and one's fix reaches the other's Review", async ({
  page,
  server,
  openDevice,
}) => {
  const ben = await server.addLearner({ ...FRENCH_B1, displayName: 'Ben' });
  const { page: bensPage } = await openDevice(ben, { permissions });
  for (const device of [page, bensPage]) {
    await device.goto('/match');
    await button(device, 'Match').click();
  }

  for (const turner of [page, bensPage]) {
    const before = await promptOn(page);
    expect(await promptOn(bensPage)).toBe(before);
    await button(turner, 'Next card').click();
    for (const device of [page, bensPage])
      await expect.poll(() => promptOn(device)).not.toBe(before);
  }
  expect(await promptOn(bensPage)).toBe(await promptOn(page));

  await page.getByRole('textbox', { name: 'Message' }).fill('Je suis faim');
  await button(page, 'Send').click();
  await suggestFix(bensPage, 'J’ai faim');
  await expect(page.getByRole('group', { name: 'Correction' })).toContainText(
    /Fix from Ben.*Je suis faim.*J’ai faim.*Hunger goes with avoir/
  );
  await expectAccessible(page);
  await button(page, 'Add to Review').click();
  await expect(page.getByText('In your Review')).toBeVisible();
  await button(page, 'Leave').click();

  await server.advance(DAY_MS);
  await page.goto('/review');
  await expect(page.getByText('You wrote to a partner')).toBeVisible();
  await page.getByRole('textbox', { name: 'Say or type it right' }).fill("j'ai faim");
  await page.keyboard.press('Enter');
  await expect(page.getByText('That is right')).toBeVisible();

  // Only the device may say a partner's words, and this one has no voice.
  await button(page, 'Play').click();
  await expect(page.getByText('That could not be played')).toBeVisible();
  expect([...server.tutor.requests, ...server.speech.requests]).toEqual([]);
});

test('a fix can be suggested in a direct chat', async ({ page, server, learner }) => {
  const ben = await addPeer(server, { displayName: 'Ben' });
  await befriend(ben, learner);
  await tell(ben, learner, 'Je suis faim');

  await page.goto(`/friends/${ben.id}`);
  await suggestFix(page, 'J’ai faim');

  await expect(button(page, 'Suggest a fix')).toHaveCount(0);
  expect((await ben.api.review.due.query()).offeredFixes).toMatchObject([
    { original: 'Je suis faim', corrected: 'J’ai faim' },
  ]);
});
