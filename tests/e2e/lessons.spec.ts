import { expect, expectAccessible, test } from '@/tests/e2e/support';
import { buy, leaveCredit } from '@/tests/support/credits';
import { buildLesson } from '@/tests/support/lessons';

import { lessonScreen } from './support/lessonScreen';

test.use({ permissions: ['microphone'] });

test('a typed situation is played by text and voice, survives a reload, and ends in History', async ({
  page,
  learner,
}) => {
  const lesson = lessonScreen(page);
  await buy(learner);
  await page.goto('/');
  await page.getByRole('button', { name: /^Lessons/ }).click();
  await lesson.expectText('A job interview');
  await expectAccessible(page);
  await lesson.button('New module').click();
  await page.getByRole('textbox', { name: 'Situation' }).fill('small talk at a party');
  await lesson.button('Build module').click();

  await lesson.expectText('Step 1 of 4');
  await expectAccessible(page);
  await lesson.send('Tengo frío.');
  await lesson.expectText('Not quite');
  await expect(lesson.modelAnswer).toBeHidden();
  await lesson.button('Try again').click();
  await expect(lesson.input).toHaveValue('');
  await lesson.send('hola soi ana');
  await expect(lesson.cards).toContainText('hola soy ana');
  await expect(lesson.modelAnswer).toContainText('¡Hola! Soy Ana.');
  await expectAccessible(page);
  await lesson.button('Next').dblclick();

  await lesson.expectText('Step 2 of 4');
  await lesson.input.fill('¿De qué pa');
  await lesson.say('de dónde eres');
  await lesson.expectText('That works!');
  await lesson.button('Try again').click();
  await expect(lesson.input).toHaveValue('¿De qué pa');
  await lesson.goOnTo(3);
  await lesson.input.fill('Yo tengo un perro');
  await page.reload();
  await lesson.expectText('Step 3 of 4');
  await lesson.button('Send').click();
  await lesson.goOnTo(4);
  await lesson.button('Show the answer').click();
  await lesson.finish();

  await expect(page.getByRole('group', { name: 'Steps passed' })).toContainText('3 of 4');
  await expect(lesson.cards).toContainText('hola soi ana');
  await expectAccessible(page);

  const [session] = (await learner.api.history.list.query({})).items;
  expect(session).toMatchObject({ kind: 'lesson', messageCount: 4 });
  expect(session.voiceSeconds).toBeGreaterThanOrEqual(2);
  expect(await learner.api.billing.summary.query()).toMatchObject({
    messages: 57,
    voiceSeconds: 900 - session.voiceSeconds,
  });

  await page.goto('/history');
  await page.getByRole('button', { name: /Lesson: small talk at a party/ }).click();
  await lesson.expectText('Ask about his home country.');
  await expect(lesson.cards).toContainText('hola soy ana');
});

const BEGINNERS = [
  {
    lang: 'ja',
    reading: 'ふたり二人です。futari desu.',
    lines: ['二人です', 'みずをください', 'suupu o onegai shimasu'],
  },
  { lang: 'hi', reading: 'dōदो', lines: ['दो लोगों के लिए मेज़ चाहिए', 'मुझे पानी चाहिए', 'सूप लाइए'] },
];

for (const { lang, reading, lines } of BEGINNERS) {
  test.describe(lang, () => {
    test.use({ profile: { learning: [{ lang, level: 'A1' }] } });

    test('a beginner reveals, reads and says a line, and finishes a starter', async ({
      page,
      learner,
    }) => {
      const lesson = lessonScreen(page);
      await buy(learner);
      await page.goto('/lessons');
      await page.getByRole('button', { name: /^Ordering food/ }).click();

      await lesson.button('Show the answer').click();
      await expect(lesson.modelAnswer).toContainText(reading);
      await lesson.button('Translate').click();
      await expect(lesson.modelAnswer).toContainText('A table for two, please.');
      await lesson.button('Try it yourself').click();
      await expect(lesson.modelAnswer).toContainText(reading);
      await expectAccessible(page);
      await lesson.say(lines[0]);
      await lesson.expectText('That works!');

      for (const step of [2, 3]) {
        await lesson.goOnTo(step);
        await lesson.send(lines[step - 1]);
        await lesson.expectText('That works!');
      }
      await lesson.goOnTo(4);
      await page.reload();
      await lesson.send(lines[0]);
      await lesson.expectText('Not quite');
      await lesson.button('Show the answer').click();
      await lesson.finish();

      await page.goto('/lessons');
      await expect(page.getByRole('button', { name: /^Ordering food/ })).toContainText('100%');
      expect((await learner.api.billing.summary.query()).messages).toBe(57);
    });
  });
}

test('a situation that cannot be built gets a message, and stays in its field', async ({
  page,
  learner,
}) => {
  const { button } = lessonScreen(page);
  const situation = page.getByRole('textbox', { name: 'Situation' });
  await buy(learner);
  await page.goto('/lessons/new');

  await button('Build module').click();
  await expect(page.getByRole('alert')).toContainText('1 to 200 characters');
  await situation.fill('renting a kayak');
  await button('Build module').click();
  await expect(page.getByRole('alert')).toContainText('need a real model');
  await expect(situation).toHaveValue('renting a kayak');
  await expectAccessible(page);
});

test('neither the Paywall nor a model error loses the answer', async ({
  page,
  server,
  learner,
}) => {
  const lesson = lessonScreen(page);
  await leaveCredit(server, learner, { messages: 0 });
  await page.goto(`/lessons/${(await buildLesson(learner)).id}`);

  await lesson.send('hola soi ana');
  await expect(page).toHaveURL('/paywall');
  await buy(learner);
  await page.goBack();
  await expect(lesson.input).toHaveValue('hola soi ana');

  server.tutor.script({ status: 500 });
  await lesson.button('Send').click();
  await lesson.button('Retry').click();
  await expect(lesson.cards).toBeVisible();
  expect((await learner.api.billing.summary.query()).messages).toBe(59);
});

test('a finished module can be talked through, practised again and deleted', async ({
  page,
  learner,
}) => {
  const { button, expectText } = lessonScreen(page);
  await buy(learner);
  await (await buildLesson(learner, { situation: 'seeing my doctor' })).skipTo(4);
  await page.goto('/lessons');
  const card = page.getByRole('button', { name: /^seeing my doctor/ });
  await page.getByRole('button', { name: /^Making plans/ }).scrollIntoViewIfNeeded();
  await card.click();

  await button('Talk it through with Wren').click();
  await page.getByRole('button', { name: /^Chat/ }).click();
  await expect(page).toHaveURL(/chat\?session=/);
  await expect(page.getByRole('heading', { name: 'seeing my doctor' })).toBeVisible();
  await button('Back').click();

  await button('Talk it through with Wren').click();
  await page.getByRole('button', { name: /^Call/ }).click();
  await expect(page).toHaveURL(/voice\?lang=es&situation=seeing/);
  await expect(button('Start call')).toBeVisible();
  await button('Back').click();

  await button('Practise again').click();
  await expectText('Step 1 of 4');
  await button('Back').click();
  await expect(card).toHaveText(/doctor0% complete/);
  await expectAccessible(page);

  await card.click();
  await button('Delete').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page).toHaveURL('/lessons');
  await expect(card).toBeHidden();
});

test('with bilingual mode off, a prompt can be translated', async ({ page, learner }) => {
  const lesson = lessonScreen(page);
  await buy(learner);
  await page.goto(`/lessons/${(await buildLesson(learner, { explainLang: null })).id}`);

  await lesson.button('Translate').click();
  await lesson.expectText((await buildLesson(learner)).module.steps[0].prompt);
  await expectAccessible(page);
});
