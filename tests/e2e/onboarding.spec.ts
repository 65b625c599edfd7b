import { expect, test } from './support';

test.use({ learner: async ({ server }, provide) => provide(await server.signIn()) });

test('each step says what is missing, and Back and a reload lose no answer', async ({ page }) => {
  const advance = () => page.getByRole('button', { name: 'Continue' }).click();
  await page.goto('/onboarding?step=3');
  await expect(page.getByText('1 of 3')).toBeVisible();

  await advance();
  await expect(page.getByRole('alert')).toContainText('Use 2 to 30 characters');
  await page.keyboard.type('Ana');
  await advance();
  await expect(page.getByRole('alert')).toContainText('language that you speak');
  await page.getByRole('checkbox', { name: 'English' }).press('Space');
  await advance();

  await expect(page.getByText('2 of 3')).toBeVisible();
  await advance();
  await expect(page.getByRole('alert')).toContainText('language to learn');
  await page.getByRole('checkbox', { name: '日本語' }).click();
  await advance();

  await page.getByRole('button', { name: 'Start practising' }).click();
  await expect(page.getByRole('alert')).toContainText('18 or older');

  await page.reload();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('checkbox', { name: '日本語' })).toBeChecked();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('textbox', { name: 'Display name' })).toHaveValue('Ana');
});

test('a 29-character name takes one more that is composed from five letters', async ({
  page,
  context,
}) => {
  const start = 'a'.repeat(29);
  const name = page.getByRole('textbox', { name: 'Display name' });
  await page.goto('/');
  await page.getByRole('checkbox', { name: '中文' }).click();
  await name.fill(start);

  const keyboard = await context.newCDPSession(page);
  await keyboard.send('Input.imeSetComposition', {
    text: 'zhang',
    selectionStart: 5,
    selectionEnd: 5,
  });
  await expect(page.getByText('34/30')).toBeVisible();
  await keyboard.send('Input.insertText', { text: '张' });

  await expect(name).toHaveValue(`${start}张`);
  await expect(page.getByText('30/30')).toBeVisible();
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('2 of 3')).toBeVisible();
});
