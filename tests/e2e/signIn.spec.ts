import { askForCode, codeCells, newestCode } from './signInSteps';
import { expect, expectAccessible, test } from './support';

const EMAIL = 'ana@example.com';

test.use({ profile: null, permissions: ['clipboard-read', 'clipboard-write'] });
test.beforeEach(({ page }) => page.goto('/welcome'));

async function expectCells(page, digits) {
  const values = () => codeCells(page).evaluateAll((cells) => cells.map((cell) => cell.value));
  await expect.poll(values).toEqual(Array.from({ length: 6 }, (_, index) => digits[index] ?? ''));
}

async function paste(page, text) {
  await page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
  await page.keyboard.press('ControlOrMeta+v');
}

test('a returning learner mistypes, asks for a new code, and reaches Home', async ({
  page,
  server,
}) => {
  const { email } = await server.addLearner();
  await page.getByRole('textbox', { name: 'Email' }).fill('ana@');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toContainText('Enter an email address');
  await expectAccessible(page);

  await askForCode(page, ` ${email.toUpperCase()} `);
  await page.keyboard.type(newestCode(server, email) === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('Code not valid');
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Resend code' }).click();
  await expect(page.getByText('A new code is on its way.')).toBeVisible();
  await expectCells(page, '');
  expect(server.mailbox.mailTo(email)).toHaveLength(2);

  await page.keyboard.type(newestCode(server, email));
  await expect(page.getByRole('heading', { name: '¡Hola, Ana!' })).toBeVisible();
});

test('the cells take a code however it arrives', async ({ page }) => {
  await askForCode(page, EMAIL);

  await page.keyboard.press('Backspace');
  await page.keyboard.type('1a2-3');
  await expectCells(page, '123');
  await page.keyboard.press('Backspace');
  await expectCells(page, '12');
  await codeCells(page).last().press('Backspace');
  await expectCells(page, '1');

  await codeCells(page).first().focus();
  await paste(page, '048213');
  await expectCells(page, '048213');
  await paste(page, '123 456');
  await expectCells(page, '123456');
  await codeCells(page).first().fill('６５４３２１');
  await expectCells(page, '654321');

  await page.keyboard.press('Backspace');
  await page.keyboard.press('Backspace');
  await codeCells(page).nth(1).press('9');
  await expectCells(page, '6943');
});

test('a lost answer is asked for once more after 10 s, with no second mail', async ({
  page,
  server,
}) => {
  const calls = [];
  await page.clock.install();
  await page.route('**/auth/email/*', async (route) => {
    const response = await route.fetch();
    calls.push(route.request().postDataJSON());
    const isRetry = calls.length % 2 === 0;
    if (isRetry) await route.fulfill({ response });
  });

  await page.getByRole('textbox', { name: 'Email' }).fill(EMAIL);
  await page.keyboard.press('Enter');
  await expect.poll(() => calls.length).toBe(1);
  await expect(page.getByRole('button', { name: 'Send code' })).toHaveAttribute(
    'aria-busy',
    'true'
  );
  await page.clock.fastForward(10_000);
  await expect(codeCells(page).first()).toBeFocused();
  expect(server.mailbox.mailTo(EMAIL)).toHaveLength(1);

  await page.keyboard.type(newestCode(server, EMAIL));
  await expect.poll(() => calls.length).toBe(3);
  await page.clock.fastForward(10_000);
  await expect(page.getByText('1 of 3')).toBeVisible();
  expect(calls).toEqual([calls[0], calls[0], calls[2], calls[2]]);
});

test('an unreachable server is said so, and the address stays for another try', async ({
  page,
  link,
}) => {
  await page.getByRole('textbox', { name: 'Email' }).fill(EMAIL);
  link.cut();
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByRole('alert')).toContainText('Can’t reach Saywren');

  link.restore();
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText(`we sent to ${EMAIL}`)).toBeVisible();
  await page.getByRole('button', { name: 'Change email' }).click();
  await expect(page.getByRole('textbox', { name: 'Email' })).toHaveValue(EMAIL);
});

test.describe('on a new device in Montreal', () => {
  test.use({ locale: 'fr-CA', timezoneId: 'America/Toronto' });

  test('a returning learner gets its language and its time zone', async ({ page, server }) => {
    const { email, api } = await server.addLearner({ timezone: 'Asia/Tokyo' });
    await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
    await page.getByRole('button', { name: 'Envoyer le code' }).click();
    await expect(page.getByRole('textbox', { name: 'Chiffre du code' }).first()).toBeFocused();
    await page.keyboard.type(newestCode(server, email));

    await expect
      .poll(() => api.profile.get.query())
      .toMatchObject({ interfaceLang: 'fr', timezone: 'America/Toronto' });
  });
});
