import { expect, expectAccessible, test } from './support';

test('an unknown address offers the way home', async ({ page }) => {
  await page.goto('/no/such/screen');
  await expect(page.getByText('Nothing at this address')).toBeVisible();
  await expectAccessible(page);
});
