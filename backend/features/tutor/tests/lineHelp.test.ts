import { PHRASEBOOK } from '@/dev/stand-ins/tutor/phrasebook';
import { respondToReading } from '@/dev/stand-ins/tutor/responders/reading';
import { openChat } from '@/tests/support/chat';
import { refusal } from '@/tests/support/client';
import { buy } from '@/tests/support/credits';
import { serverForFile } from '@/tests/support/serverForFile';

import { ENGLISH_NAMES } from '../model';
import { lineUp } from '../model/readings/lineUp';

const server = serverForFile();

const tasks = () => server.tutor.requests.map(({ task }) => task).toSorted();

async function chatIn(lang, spokenLangs = ['en']) {
  const learner = await server.addLearner({ spokenLangs, learning: [{ lang, level: 'A1' }] });
  const chat = await openChat(learner, { lang });
  return {
    ...chat,
    translate: (lineId = chat.sessionId) => learner.api.tutor.translation.mutate({ lineId }),
    readOut: async (lineId = chat.sessionId) =>
      (await learner.api.tutor.reading.mutate({ lineId })).pieces,
  };
}

beforeEach(() => {
  server.tutor.requests.length = 0;
});

test('help with the opener needs no credit, and is computed once, also after it is stored', async () => {
  const chat = await chatIn('ja');
  const ask = () => Promise.all([chat.translate(), chat.readOut()]);
  const [first, second] = await Promise.all([ask(), ask()]);

  expect(first[0]).toEqual({ text: "Hi! I'm Wren. How are you today?", lang: 'en' });
  expect(first[1]).toContainEqual({ text: '今日', reading: 'きょう' });

  await buy(chat.learner);
  await chat.send('こんにちは');
  expect([second, await ask()]).toEqual([first, first]);
  expect(tasks()).toEqual(['reading', 'translation', 'turn']);
});

test('a reply and a "how to say it" get help in History, for free', async () => {
  const chat = await chatIn('zh');
  await buy(chat.learner);
  const { messages } = await chat.send('Hello!');
  await chat.end();
  expect(tasks()).toEqual(['turn']);

  expect(await chat.readOut(messages[0].id)).toContainEqual({ text: '你', reading: 'nǐ' });
  expect((await chat.translate(messages[1].id)).text).toMatch(/^I see\. /);
  await chat.translate(messages[1].id);
  expect(tasks()).toEqual(['reading', 'translation', 'turn']);
  expect(await chat.messagesLeft()).toBe(59);
});

test('a translation follows the language of explanations, or else the first spoken one', async () => {
  const { learner, sessionId, translate } = await chatIn('es', ['en', 'de']);
  await learner.api.tutor.explainIn.mutate({ sessionId, explainLang: 'de' });
  expect((await translate()).lang).toBe('de');
  await learner.api.tutor.explainIn.mutate({ sessionId, explainLang: null });
  expect((await translate()).lang).toBe('en');
});

test('a failure, or a reading that does not line up, is not kept', async () => {
  const chat = await chatIn('hi');
  server.tutor.script({ output: { translation: '' } }, { output: { words: [] } });

  await expect(chat.translate()).rejects.toMatchObject(refusal('tutor:refusals.modelFailed'));
  await expect(chat.readOut()).rejects.toMatchObject(refusal('tutor:refusals.readingUnsure'));
  expect((await chat.translate()).text).toContain('How are you');
  expect((await chat.readOut())[0].reading).toContain('namast');
});

test("another learner's line does not exist, and Spanish has no reading", async () => {
  const [own, other] = [await chatIn('es'), await chatIn('es')];
  await buy(other.learner);
  const { messages } = await other.send();

  for (const lineId of [other.sessionId, messages[1].id]) {
    await expect(own.translate(lineId)).rejects.toMatchObject(refusal('server:refusals.notFound'));
  }
  await expect(own.readOut()).rejects.toMatchObject(refusal('tutor:refusals.noReadings'));
});

test.each(['zh', 'ja', 'hi'])('the stand-in can read all its own phrases in %s', (lang) => {
  const unread = PHRASEBOOK.map((phrase) => phrase[lang]).filter((line) => {
    const { words } = respondToReading({ language: ENGLISH_NAMES[lang], line });
    return lineUp(line, words, lang) === null;
  });
  expect(unread).toEqual([]);
});
