import { buildLesson } from '@/tests/support/lessons';

import { expect } from '../support';
import { speak } from '../voiceSteps';
import { glance } from './tourist';

const MISTAKE = 'Yo soy cansado';

/** A log is a live region, so a screen reader says what is added to it. */
async function expectAnnouncedCard({ page, control }) {
  const card = control('common:correction.title', { role: 'group' });
  await expect(page.getByRole('log').filter({ has: card })).toContainText(MISTAKE);
}

export const TUTOR_VISITS = {
  async '/'({ open, see, look, lookInto }) {
    await open('/');
    await see('review:title');
    await look();
    await lookInto('home:switcher.label', { language: 'Español', level: 'A2' });
  },

  async '/chat'(tourist) {
    await tourist.open('/chat');
    await tourist.see('tutor:chat.introTitle');
    await tourist.look();
    await tourist.fill('common:composer.message', MISTAKE);
    await tourist.press('common:composer.send');
    await expectAnnouncedCard(tourist);
    await tourist.look();
  },

  async '/voice'(tourist) {
    const { page, open, see, press, look, lookInto } = tourist;
    await open('/voice');
    await see('voice:status.ready');
    await look();
    await press('voice:mic.start');
    await press('voice:mic.cutIn');
    await see('voice:status.listening');
    await speak(page, MISTAKE);
    await expectAnnouncedCard(tourist);
    await press('voice:mic.pause');
    await look();
    await lookInto('voice:hint');
    await press('voice:hangUp');
  },

  '/lessons': glance('lessons:sections.in_progress'),
  '/lessons/new': glance('lessons:create.note'),

  async '/lessons/[id]'({ learner, open, see, fill, press, look, lookInto }) {
    const lesson = await buildLesson(learner);
    await lesson.skipTo(lesson.module.steps.length - 1);
    await open(`/lessons/${lesson.id}`);
    await fill('common:composer.message', MISTAKE);
    await look();
    await press('common:composer.send');
    await see('lessons:player.tryAgain');
    await press('lessons:player.reveal');
    await see('lessons:player.finish');
    await look();
    await press('lessons:player.finish');
    await see('lessons:summary.passed');
    await look();
    await lookInto('lessons:summary.talk');
    await lookInto('common:delete');
  },

  '/history': glance('history:titles.chat'),

  async '/sessions/[id]'({ learner, open, press, see, look, lookInto }) {
    const { items } = await learner.api.history.list.query({ kind: 'chat' });
    await open(`/sessions/${items[0].id}`);
    await see('history:detail.transcript');
    await look();
    await press('history:detail.corrections', { role: 'radio' });
    await look();
    await lookInto('common:delete');
  },

  async '/review'({ open, see, fill, press, look }) {
    await open('/review');
    await fill('review:question.answer', MISTAKE);
    await look();
    await press('review:question.check');
    await see('review:outcome.different');
    await look();
  },

  '/progress': glance('review:figures.mastered'),
};
