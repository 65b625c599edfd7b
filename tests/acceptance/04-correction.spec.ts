import { expect, expectAccessible, test } from '@/tests/e2e/support';
import { chatScreen } from '@/tests/e2e/support/chatScreen';
import { buy } from '@/tests/support/credits';

test('"Yo soy cansado" gets a reply and a card, for one message', async ({ page, learner }) => {
  await buy(learner);
  const chat = chatScreen(page);
  await chat.open();
  await expect(page.getByText('60 messages left')).toBeVisible();

  await chat.send('Yo soy cansado');

  await expect(chat.cards).toContainText(
    /Grammar.*Yo soy cansado.*Estoy cansado.*how someone feels/
  );
  await expect(chat.lines).toContainText('¿Qué te gusta hacer el fin de semana?');
  await expect(page.getByText('59 messages left')).toBeVisible();
  await expect(chat.input).toHaveValue('');
  await expectAccessible(page);
});
