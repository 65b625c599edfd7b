import { expect } from '@playwright/test';

import { speak } from '../voiceSteps';
import { chatScreen } from './chatScreen';

/** The controls of the Lesson Player, which has Chat's input and cards. */
export function lessonScreen(page) {
  const { input, button, cards, send } = chatScreen(page);
  const expectText = (text) => expect(page.getByText(text).filter({ visible: true })).toBeVisible();

  return {
    input,
    button,
    cards,
    send,
    expectText,
    modelAnswer: page.getByRole('group', { name: 'Model answer' }),

    async say(words) {
      await button('Answer by voice').click();
      await speak(page, words);
      await expect(page.getByRole('group', { name: 'Microphone' })).toContainText(words);
      await button('Done speaking').click();
    },

    async goOnTo(step) {
      await button('Next').click();
      await expectText(`Step ${step} of 4`);
    },

    async finish() {
      await button('Finish').click();
      await expectText('100% complete');
    },
  };
}
