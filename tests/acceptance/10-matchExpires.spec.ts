import { matchRequests } from '@/backend/features/matching/tables';
import { expect, expectAccessible, test } from '@/tests/e2e/support';

test('10. a single request is expired after 90 s, and Discussion rooms are suggested', async ({
  page,
  server,
}) => {
  const requests = () => server.platform.db.select().from(matchRequests).execute();
  await page.goto('/match');
  await page.getByRole('button', { name: 'Match', exact: true }).click();
  await expect(page.getByText('Nobody else is waiting')).toBeVisible();
  await expect.poll(requests).toMatchObject([{ state: 'waiting' }]);
  await expectAccessible(page);

  await server.advance(90_000);
  await expect(page.getByText('try Discussion rooms')).toBeVisible();
  expect(await requests()).toMatchObject([{ state: 'expired' }]);

  await page.getByRole('button', { name: 'Discussion rooms' }).click();
  await expect(page.getByText('No open rooms yet')).toBeVisible();
});
