import { expect, expectAccessible, test } from '@/tests/e2e/support';
import { chatScreen } from '@/tests/e2e/support/chatScreen';
import { buy } from '@/tests/support/credits';

test('an ended chat is in History with its corrections, until Delete', async ({
  page,
  learner,
}) => {
  await buy(learner);
  const chat = chatScreen(page);
  await chat.open();
  await chat.send('Yo soy cansado');
  const correction = await chat.cards.textContent();

  await chat.button('End').click();
  await expect(page).toHaveURL(/\/sessions\//);
  await chat.button('Back').click();
  await page.getByRole('tab', { name: 'History' }).click();

  const listed = page.getByRole('button', { name: /Tutor Chat.*Yo soy cansado.*1 correction/ });
  await expect(listed).toBeVisible();
  await expectAccessible(page);
  await listed.click();
  await expect(page.getByText('¿Qué te gusta hacer el fin de semana?')).toBeVisible();
  await page.getByRole('radio', { name: 'Corrections' }).click();
  await expect(chat.cards).toHaveText(correction);
  await expectAccessible(page);

  await chat.button('Delete').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('No sessions yet')).toBeVisible();
  expect((await learner.api.history.list.query({})).items).toEqual([]);
});
