import { expect, expectAccessible, test } from '@/tests/e2e/support';
import { logOf, say } from '@/tests/e2e/support/directChat';
import { eventTypesReaching } from '@/tests/e2e/support/socketEvents';
import { befriend } from '@/tests/support/friends';
import { FRENCH_B1 } from '@/tests/support/rooms';

test.use({ profile: FRENCH_B1 });

test('11. A blocks B: B is not matched with A, and B’s message is refused', async ({
  page,
  learner,
  server,
  openDevice,
}) => {
  const ben = await server.addLearner({ ...FRENCH_B1, displayName: 'Ben' });
  await befriend(learner, ben);
  const { page: bensPage } = await openDevice(ben);
  await bensPage.goto(`/friends/${learner.id}`);
  await page.goto(`/friends/${ben.id}`);

  await page.getByRole('button', { name: 'Options for Ben' }).click();
  await page.getByRole('button', { name: /^Block/ }).click();
  await page.getByRole('button', { name: 'Block', exact: true }).click();
  await expect(page.getByText('You have blocked this person')).toBeVisible();

  await say(bensPage, 'Salut !');
  await expect(logOf(bensPage)).toContainText('Not sent');
  await expect(bensPage.getByRole('main')).not.toContainText(/block/i);
  await expectAccessible(bensPage);
  expect((await learner.api.dm.list.query({ userId: ben.id })).items).toEqual([]);

  const eventsOfEach = [page, bensPage].map(eventTypesReaching);
  for (const device of [page, bensPage]) {
    await device.goto('/match');
    await device.getByRole('button', { name: 'Match', exact: true }).click();
  }
  const onlooker = await server.addLearner(FRENCH_B1);
  await expect
    .poll(() => onlooker.api.matching.waiting.query({ lang: 'fr' }))
    .toEqual({ count: 2 });
  await server.advance(10_000);
  // The server drops a socket that it has not heard from between two jumps of its clock.
  for (const events of eventsOfEach) events.length = 0;
  for (const events of eventsOfEach) await expect.poll(() => events).toContain('heartbeat');
  await server.advance(80_000);
  for (const device of [page, bensPage])
    await expect(device.getByText('No partner this time')).toBeVisible();
});
