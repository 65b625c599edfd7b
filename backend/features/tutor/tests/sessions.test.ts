import { eq } from 'drizzle-orm';

import { MINUTE_MS } from '@/domain/durations';
import { openChat, openPaidChat } from '@/tests/support/chat';
import { refusal } from '@/tests/support/client';
import { buy } from '@/tests/support/credits';
import { serverForFile } from '@/tests/support/serverForFile';

import { addVoiceSeconds } from '..';
import { aiMessages, aiSessions } from '../tables';

const server = serverForFile();
const NOT_FOUND = refusal('server:refusals.notFound');

async function storedRowsOf({ sessionId }) {
  const { db } = server.platform;
  return {
    sessions: await db.$count(aiSessions, eq(aiSessions.id, sessionId)),
    messages: await db.$count(aiMessages, eq(aiMessages.sessionId, sessionId)),
  };
}

test('the opener needs no credit and no model, and is not yet a stored message', async () => {
  const chat = await openChat(await server.addLearner());

  expect(chat.session.messages).toMatchObject([
    { role: 'tutor', text: expect.stringMatching(/¿/) },
  ]);
  expect(server.tutor.requests).toEqual([]);
  expect(await storedRowsOf(chat)).toEqual({ sessions: 1, messages: 0 });
});

test.each([
  ['B1', ['de', 'en'], 'de'],
  ['B2', ['en'], null],
  ['A1', ['es', 'hi'], 'hi'],
  ['A1', ['es'], null],
])('at %s, a speaker of %j has Spanish explained in %s', async (level, spokenLangs, expected) => {
  const learner = await server.addLearner({ spokenLangs, learning: [{ lang: 'es', level }] });

  expect((await openChat(learner)).session.explainLang).toBe(expected);
});

test('a change of "explain in" holds from the next turn on', async () => {
  const chat = await openPaidChat(server);
  await chat.send();
  await chat.learner.api.tutor.explainIn.mutate({ sessionId: chat.sessionId, explainLang: null });
  await chat.send();

  const asked = server.tutor.requests.slice(-2).map(({ input }) => input.explainIn);
  expect(asked).toEqual(['English', 'Spanish']);
  const { messages } = await chat.read();
  expect(messages.flatMap(({ reasonLang }) => reasonLang ?? [])).toEqual(['en', 'es']);
});

test.each([
  [{ lang: 'ja' }, 'accounts:refusals.notLearning'],
  [{ explainLang: 'ja' }, 'tutor:refusals.notSpoken'],
  [{ situation: 'x'.repeat(201) }, 'tutor:refusals.situationLength'],
])('a start with bad input is refused with its cause (%#)', async (options, reason) => {
  await expect(openChat(await server.addLearner(), options)).rejects.toMatchObject(refusal(reason));
});

test('the model gets the situation, the interests and only the newest turns', async () => {
  const learner = await server.addLearner({ interests: ['music'] });
  await buy(learner);
  const chat = await openChat(learner, { situation: 'at the doctor' });

  for (let number = 1; number <= 23; number += 1) await chat.send(`Tengo ${number} gatos`);

  const { input } = server.tutor.requests.at(-1);
  expect(input).toMatchObject({ situation: 'at the doctor', interests: ['music'] });
  expect(input.conversation.at(-2)).toEqual({ learner: 'Tengo 22 gatos' });
  expect(input.conversation).not.toContainEqual({ learner: 'Tengo 2 gatos' });
});

test('resuming gives back the open chat, and never an ended or different one', async () => {
  const { learner, ...chat } = await openPaidChat(server);
  await chat.send();
  const resume = async (options) => (await openChat(learner, { resume: true, ...options })).session;

  expect(await resume()).toEqual(await chat.read());
  expect((await resume({ situation: 'a hotel' })).id).not.toBe(chat.sessionId);
  await chat.end();
  expect((await resume()).messageCount).toBe(0);
});

test('an ended session takes no more turns, and ending it again changes nothing', async () => {
  const chat = await openPaidChat(server);
  await chat.send();

  expect(await chat.end()).toEqual({ isSaved: true });
  const ended = await chat.read();
  await server.advance(MINUTE_MS);
  await chat.end();

  await expect(chat.send()).rejects.toMatchObject(refusal('tutor:refusals.sessionEnded'));
  expect(await chat.read()).toEqual(ended);
});

test('a first turn that is on its way when the session ends is saved', async () => {
  const chat = await openPaidChat(server);
  const held = server.tutor.hold();
  const turn = chat.send();
  await held.arrived;

  await chat.end();
  held.release();
  await turn;

  expect(await chat.read()).toMatchObject({ messageCount: 1, endedAt: expect.any(String) });
});

test('a session closes after 30 idle minutes, as of its last activity', async () => {
  const chat = await openPaidChat(server, { kind: 'voice' });
  await chat.send();
  await server.advance(20 * MINUTE_MS);
  await addVoiceSeconds(server.platform, chat.sessionId, 7);
  const lastActiveAt = server.clock.now().toISOString();

  await server.advance(29 * MINUTE_MS);
  expect((await chat.read()).endedAt).toBeNull();
  await server.advance(MINUTE_MS);
  expect(await chat.read()).toMatchObject({ endedAt: lastActiveAt, voiceSeconds: 7 });
});

test('a first message that is sent at the last moment keeps its session', async () => {
  const chat = await openPaidChat(server);
  await server.advance(30 * MINUTE_MS - 1000);
  const model = server.tutor.hold();
  const sending = chat.send();
  await model.arrived;
  await server.advance(2000);
  model.release();
  await sending;

  expect(await chat.read()).toMatchObject({ messageCount: 1, endedAt: null });
});

test('a session with no turns leaves no trace, whether it is ended or left', async () => {
  const ended = await openChat(await server.addLearner());
  const left = await openChat(ended.learner);

  expect(await ended.end()).toEqual({ isSaved: false });
  expect((await ended.learner.api.history.list.query({})).items).toEqual([]);
  await server.advance(30 * MINUTE_MS);

  expect(await storedRowsOf(ended)).toEqual({ sessions: 0, messages: 0 });
  expect(await storedRowsOf(left)).toEqual({ sessions: 0, messages: 0 });
});

test('a full session refuses the next turn, uncharged', async () => {
  const chat = await openPaidChat(server);
  const isThisChat = eq(aiSessions.id, chat.sessionId);
  await server.platform.db.update(aiSessions).set({ messageCount: 999 }).where(isThisChat);
  await chat.send();

  await expect(chat.send()).rejects.toMatchObject(refusal('tutor:refusals.sessionFull'));
  expect(await chat.messagesLeft()).toBe(59);
});

test('deleting a session while its reply streams does not make the reply free', async () => {
  const chat = await openPaidChat(server);
  const held = server.tutor.hold();
  const outcome = chat.send().catch((error) => error);
  await held.arrived;

  await chat.learner.api.history.delete.mutate({ id: chat.sessionId });
  held.release();

  expect(await outcome).toMatchObject(NOT_FOUND);
  expect(await chat.messagesLeft()).toBe(59);
});

test("knowing the id of another learner's session gives nothing", async () => {
  const { sessionId, ...chat } = await openPaidChat(server);
  await chat.send('Hola', 'a');
  const before = await chat.read();
  const { tutor, history } = (await openPaidChat(server)).learner.api;

  const attempts = await Promise.allSettled([
    history.get.query({ id: sessionId }),
    tutor.send.mutate({ sessionId, clientId: 'a', text: 'Hola' }),
    tutor.hints.mutate({ sessionId }),
    tutor.explainIn.mutate({ sessionId, explainLang: null }),
  ]);
  await tutor.end.mutate({ sessionId });
  await history.delete.mutate({ id: sessionId });

  expect(attempts).toMatchObject(Array(4).fill({ reason: NOT_FOUND }));
  expect(await chat.read()).toEqual(before);
});

test('sessions are exported, and erased with the account even in mid-turn', async () => {
  const chat = await openPaidChat(server);
  const { account } = chat.learner.api;
  await chat.send();
  expect((await account.export.mutate()).sessions).toEqual([await chat.read()]);
  const held = server.tutor.hold();
  const outcome = chat.send().catch((error) => error);
  await held.arrived;

  await account.delete.mutate({ confirmation: 'DELETE' });
  await server.advance(0);
  held.release();

  expect(await outcome).toBeInstanceOf(Error);
  expect(await storedRowsOf(chat)).toEqual({ sessions: 0, messages: 0 });
});
