import { fingerprint } from '@/backend/platform';
import { openChat } from '@/tests/support/chat';
import { report } from '@/tests/support/console';
import { buy } from '@/tests/support/credits';
import { createTestDatabase } from '@/tests/support/database';
import { befriend, tell } from '@/tests/support/friends';
import { buildLesson } from '@/tests/support/lessons';
import { addPeer, createRoom, pairUp, write } from '@/tests/support/rooms';
import { startTestServer } from '@/tests/support/server';
import { tablesHolding } from '@/tests/support/tablesHolding';

const NAME = 'Quillon';
/** In everything that the learner writes, and that the tutor writes back. */
const WORD = 'zanzibarre';
const SENTENCE = `Je suis ${WORD}`;
const ANSWER = {
  reply: `Pourquoi ${WORD} ?`,
  corrections: [
    {
      original: SENTENCE,
      corrected: `J'ai ${WORD}`,
      reason: `Say "avoir ${WORD}".`,
      category: 'grammar',
    },
  ],
};

async function practiseWithWren(server, learner) {
  await buy(learner);
  const chat = await openChat(learner, { lang: 'fr', situation: WORD });
  server.tutor.script({ output: ANSWER });
  const { messages } = await chat.send(SENTENCE);
  await learner.api.tutor.hints.mutate({ sessionId: chat.sessionId });
  await learner.api.tutor.translation.mutate({ lineId: messages[1].id });
  await (await buildLesson(learner, { starter: 'food', situation: WORD })).answer(SENTENCE);
}

async function practiseWithPeople(learner, friend) {
  await write(learner, await pairUp(learner, friend), SENTENCE);
  await createRoom(learner, { topic: WORD });
  await befriend(learner, friend);
  await tell(learner, friend, SENTENCE);
  await tell(friend, learner, 'Bonjour');

  const fix = (author, { id }, seq, corrected) =>
    author.api.review.suggestFix.mutate({ chat: { userId: id }, seq, corrected });
  await fix(friend, learner, 1, 'Je vais bien');
  await fix(learner, friend, 2, WORD);
  const [offered] = (await friend.api.review.due.query()).offeredFixes;
  await friend.api.review.addFix.mutate({ id: offered.id });
  await report(learner, friend, { note: SENTENCE });
}

let database;
let server;
const start = () => startTestServer({ environment: { DATABASE_URL: database.url } });

beforeAll(async () => {
  database = await createTestDatabase();
  server = await start();
});
afterAll(async () => {
  await server.stop();
  await database.drop();
});

test('no table holds a deleted learner, even if the server restarts before the erasure', async () => {
  const learner = await addPeer(server, { displayName: NAME, interests: [WORD] });
  const friend = await addPeer(server);
  await server.nobody.post('/auth/email/start', { email: learner.email });
  await practiseWithWren(server, learner);
  await practiseWithPeople(learner, friend);

  await learner.api.account.delete.mutate({ confirmation: 'DELETE' });
  await server.stop();
  server = await start();
  expect((await tablesHolding(server, WORD)).length).toBeGreaterThan(8);
  await server.runDue();

  for (const trace of [learner.email, fingerprint(learner.email), NAME, WORD]) {
    expect({ trace, tables: await tablesHolding(server, trace) }).toEqual({ trace, tables: [] });
  }

  const { api } = await server.signIn(friend.email);
  const aboutLearner = { userId: learner.id };
  expect((await api.friends.relation.query(aboutLearner)).person.isDeleted).toBe(true);
  expect((await api.dm.list.query(aboutLearner)).items).toMatchObject([
    { text: '' },
    { text: 'Bonjour' },
  ]);

  const afresh = await server.signIn(learner.email);
  expect(afresh.id).not.toBe(learner.id);
  expect(afresh.profile).toMatchObject({ status: 'active', isMuted: false, isOnboarded: false });
});
