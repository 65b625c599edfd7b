import { expect, expectAccessible, test } from '@/tests/e2e/support';
import { FRENCH_B1 } from '@/tests/support/rooms';

const permissions = ['microphone'];

test.use({ profile: { ...FRENCH_B1, interests: ['food', 'art'] }, permissions });

test('9. two users, both fr B1, request a match and enter the same 1:1 room within 10 s', async ({
  page,
  server,
  openDevice,
}) => {
  const ben = await server.addLearner({ ...FRENCH_B1, displayName: 'Ben', interests: ['food'] });
  const { page: bensPage } = await openDevice(ben, { permissions });
  await page.goto('/');
  await page.getByRole('button', { name: 'Find partner' }).click();
  await expect(page.getByRole('radio', { name: 'Français' })).toBeChecked();
  await expectAccessible(page);
  await bensPage.goto('/match');

  for (const device of [bensPage, page])
    await device.getByRole('button', { name: 'Match', exact: true }).click();
  await Promise.all([
    expect(page.getByRole('button', { name: /^Ben B1 (Listening|Speaking)/ })).toBeVisible({
      timeout: 10_000,
    }),
    expect(bensPage.getByRole('button', { name: /^Ana B1 (Listening|Speaking)/ })).toBeVisible({
      timeout: 10_000,
    }),
  ]);
  expect(new URL(page.url()).pathname).toBe(new URL(bensPage.url()).pathname);
  await expect(page.getByText('Food')).toBeVisible();

  await bensPage.getByRole('textbox', { name: 'Message' }).fill('Salut !');
  await bensPage.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByRole('log')).toContainText('Salut !');
  await expectAccessible(page);

  await bensPage.getByRole('button', { name: 'Leave' }).click();
  await expect(page.getByText('Your partner has left')).toBeVisible();
});
