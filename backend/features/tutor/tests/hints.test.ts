import { MINUTE_MS } from '@/domain/durations';
import { openChat, openPaidChat } from '@/tests/support/chat';
import { refusal } from '@/tests/support/client';
import { serverForFile } from '@/tests/support/serverForFile';

const server = serverForFile();

const hintsOf = ({ learner, sessionId }) => learner.api.tutor.hints.mutate({ sessionId });
const hintCalls = () => server.tutor.requests.filter(({ task }) => task === 'hints');

beforeEach(() => {
  server.tutor.requests.length = 0;
});

test('hints are free, and computed once for each turn however often they are asked for', async () => {
  const chat = await openPaidChat(server);

  const answers = await Promise.all(Array.from({ length: 5 }, () => hintsOf(chat)));
  expect(answers).toEqual(Array(5).fill(answers[0]));
  expect(answers[0].hints).toHaveLength(3);
  expect(hintCalls()).toHaveLength(1);

  const { reply } = await chat.send();
  await hintsOf(chat);
  await hintsOf(chat);
  expect(hintCalls()).toHaveLength(2);
  expect(hintCalls()[1].input.conversation.at(-1)).toEqual({ wren: reply });
  expect(await chat.messagesLeft()).toBe(59);
});

test('hints that come late are not taken for those of the next turn', async () => {
  const chat = await openPaidChat(server);
  const held = server.tutor.hold({ output: { hints: [{ text: 'Tarde.', meaning: 'Late.' }] } });
  const asking = hintsOf(chat);
  await held.arrived;
  await chat.send();
  held.release();
  const late = await asking;

  expect(await hintsOf(chat)).not.toEqual(late);
});

test('after a model error, asking again works', async () => {
  const chat = await openChat(await server.addLearner());
  server.tutor.script({ status: 500 });

  await expect(hintsOf(chat)).rejects.toMatchObject(refusal('tutor:refusals.modelFailed'));
  expect((await hintsOf(chat)).hints).toHaveLength(3);
});

test('starting session after session yields 30 free calls a day, and paid turns keep theirs', async () => {
  const chat = await openPaidChat(server);
  for (let number = 0; number < 30; number += 1) {
    await hintsOf(await openChat(chat.learner));
    if (number === 15) await server.advance(MINUTE_MS);
  }

  await expect(hintsOf(chat)).rejects.toMatchObject(refusal('server:refusals.tooFrequent'));
  await chat.send();
  expect((await hintsOf(chat)).hints).toHaveLength(3);
});
