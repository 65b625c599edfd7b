import { changeProfile } from '@/backend/features/accounts';

import { expect, expectAccessible, test } from './support';

test('a suspended learner sees the status and nothing else, and can sign out', async ({
  page,
  server,
  learner,
}) => {
  await changeProfile(server.platform, learner.id, () => ({
    status: 'suspended',
    suspensionReason: 'Spam in rooms',
  }));
  await page.goto('/settings');

  await expect(page.getByRole('heading', { name: 'Account suspended' })).toBeVisible();
  await expect(page.getByText('Spam in rooms')).toBeVisible();
  await expect(page.getByRole('button')).toHaveText(['Check again', 'Sign out']);
  await expect(page.getByRole('tab')).toHaveCount(0);
  await page.getByRole('button', { name: 'Check again' }).click();
  await expect(page.getByText('still suspended')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page).toHaveURL('/welcome');
});
