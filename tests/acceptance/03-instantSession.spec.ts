import { DAY_MS } from '@/domain/durations';
import { expect, expectAccessible, test } from '@/tests/e2e/support';

test('Instant Session gives 15:00 min and 60 messages for 7 days, and one payment', async ({
  page,
  learner,
}) => {
  await page.goto('/paywall');
  await page.getByRole('button', { name: 'Buy Instant Session' }).click();

  await expect(page.getByRole('heading', { name: 'My Subscription' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Call time left' })).toContainText('15:00 min');
  await expect(page.getByRole('group', { name: 'Messages left' })).toContainText('60');

  const { payments } = await learner.api.billing.summary.query();
  const expiry = new Date(Date.parse(payments[0].at) + 7 * DAY_MS);
  const day = expiry.toLocaleDateString('en', { month: 'short', day: 'numeric', timeZone: 'UTC' });
  await expect(page.getByRole('group', { name: 'Instant Session' })).toContainText(
    `Expires ${day},`
  );

  const history = page.getByRole('group', { name: 'Payment history' });
  await expect(history.getByText('Instant Session')).toHaveCount(1);
  await expect(history).toContainText('$1.99');
  await expectAccessible(page);
});
