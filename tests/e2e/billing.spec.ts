import { spendSeconds } from '@/backend/features/billing';
import { DAY_MS } from '@/domain/durations';
import { expect, expectAccessible, test } from '@/tests/e2e/support';
import { buy, someUse, spendMessages } from '@/tests/support/credits';

const press = (page, name) => page.getByRole('button', { name }).click();
const currentPlan = (page) => page.getByRole('group', { name: 'Current plan' });

function expectMessagesLeft(page, count) {
  const figure = page.getByRole('group', { name: 'Messages left' });
  return expect(figure.getByText(count, { exact: true })).toBeVisible();
}

async function changePlan(page, offer) {
  await press(page, 'Change plan');
  await page.getByRole('radio', { name: 'Weekly' }).click();
  await press(page, offer);
}

test('a plan is bought, upgraded, downgraded at renewal, cancelled and lapses', async ({
  page,
  server,
  learner,
}) => {
  await page.goto('/subscription');
  await changePlan(page, 'Subscribe to Plus');
  await expect(currentPlan(page)).toContainText(/Plus, weekly.*Renews on/);

  await changePlan(page, 'Upgrade to Premium');
  await expectMessagesLeft(page, '1,100');

  await changePlan(page, 'Switch to Plus');
  await expect(currentPlan(page)).toContainText(/Premium, weekly.*Changes on .* to Plus, weekly/);

  await server.advance(7 * DAY_MS);
  await expect(currentPlan(page)).toContainText(/Plus, weekly.*Renews on/);
  await expectMessagesLeft(page, '300');

  await learner.post('/dev/store/controls', { renews: false });
  await page.reload();
  await expect(currentPlan(page)).toContainText('will not renew');

  await server.advance(7 * DAY_MS);
  await expect(currentPlan(page)).toContainText(/No plan.*ended on/);
  await expectMessagesLeft(page, '0');
});

test('prices are in the store’s currency, and a cancelled or refused purchase adds nothing', async ({
  page,
  learner,
}) => {
  await learner.post('/dev/store/controls', { currency: 'JPY', answer: 'refused' });
  await page.goto('/paywall');
  await expect(page.getByText('¥300', { exact: true })).toBeVisible();

  await press(page, 'Buy Instant Session');
  await expect(page.getByRole('alert')).toContainText('you were not charged');
  await expectAccessible(page);

  await learner.post('/dev/store/controls', { answer: 'cancelled' });
  const answered = page.waitForResponse('**/dev/store/purchase');
  await press(page, 'Buy Instant Session');
  await answered;
  await expect(page.getByRole('alert')).toBeHidden();
  await expect(page).toHaveURL('/paywall');
  expect(await learner.api.billing.summary.query()).toMatchObject({ messages: 0, payments: [] });
});

test('a purchase whose redeeming was cut off is finished at the next launch', async ({
  page,
  learner,
}) => {
  await page.route('**/billing.redeem', (route) => route.abort());
  await page.goto('/paywall');
  await press(page, 'Buy Instant Session');
  await expect(page.getByText('Your payment went through')).toBeVisible();

  await page.goto('about:blank');
  await page.unrouteAll();
  await page.goto('/');

  await expect(page.getByRole('button', { name: /15:00 min and 60 messages/ })).toBeVisible();
  expect((await learner.api.billing.summary.query()).payments).toHaveLength(1);
});

test('neither another launch nor Restore refills a plan', async ({ page, server, learner }) => {
  await page.goto('/subscription');
  await changePlan(page, 'Subscribe to Plus');
  await expectMessagesLeft(page, '300');
  await spendMessages(server.platform, someUse(learner), 3);
  await expectMessagesLeft(page, '297');

  await page.reload();
  await press(page, 'Restore purchases');

  await expect(page.getByText('Your purchases are up to date.')).toBeVisible();
  const { messages, payments, grants } = await learner.api.billing.summary.query();
  expect([messages, payments.length, grants.length]).toEqual([297, 1, 1]);
});

test('usage is listed back to the first call, and can be read offline', async ({
  page,
  server,
  learner,
  link,
}) => {
  await buy(learner);
  for (let seconds = 1; seconds <= 22; seconds += 1) {
    await spendSeconds(server.platform, someUse(learner, 'voice'), seconds);
  }
  await page.goto('/subscription');
  await press(page, 'All usage');

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('0:01 min')).toBeVisible({ timeout: 500 });
  }).toPass();
  await expectAccessible(page);

  link.cut();
  await press(page, 'Back');
  await expect(page.getByRole('button', { name: 'Buy Instant Session' })).toBeDisabled();
  await expect(page.getByRole('group', { name: 'Call time left' })).toContainText('10:47 min');
});
