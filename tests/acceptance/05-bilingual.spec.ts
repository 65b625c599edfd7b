import { expect, test } from '@/tests/e2e/support';
import { chatScreen } from '@/tests/e2e/support/chatScreen';
import { buy } from '@/tests/support/credits';

test.use({ profile: { spokenLangs: ['en'], learning: [{ lang: 'es', level: 'B2' }] } });

test('with bilingual mode on, reasons are in English', async ({ page, learner }) => {
  await buy(learner);
  const chat = chatScreen(page);
  const toggle = page.getByRole('switch', { name: 'Explain in English' });
  await chat.open();
  await expect(toggle).not.toBeChecked();
  await chat.send('Soy enfermo');
  await expect(chat.cards).toContainText('Para un estado');

  await toggle.click();
  await chat.send('Yo soy cansado');

  const card = chat.cards.filter({ hasText: 'cansado' });
  await expect(card.locator('[lang=en]')).toContainText('for how someone feels');
  await expect(toggle).toBeChecked();
});
