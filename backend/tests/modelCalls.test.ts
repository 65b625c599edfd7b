import { createStoppedClock } from '@/dev/stand-ins/clock';
import { openPaidChat } from '@/tests/support/chat';
import { refusal } from '@/tests/support/client';
import { serverForFile } from '@/tests/support/serverForFile';

import { capModelCalls } from '../platform/modelCalls';

const server = serverForFile({ environment: { TUTOR_MAX_CALLS: '1' } });

test('a turn past the cap is refused after a short wait, and costs nothing', async () => {
  const [first, second] = [await openPaidChat(server), await openPaidChat(server)];
  const held = server.tutor.hold();
  const answered = first.send();
  await held.arrived;

  let outcome;
  void second.send().catch((error) => (outcome = error));
  while (!outcome) await server.advance(250);
  held.release();
  await answered;

  expect(outcome).toMatchObject(refusal('tutor:refusals.modelBusy'));
  expect(server.tutor.requests).toHaveLength(1);
  expect([await first.messagesLeft(), await second.messagesLeft()]).toEqual([59, 60]);
  expect((await second.send()).reply).toBeTruthy();
});

test('a slot goes to the longest wait, however the calls before it ended', async () => {
  const started = [];
  const model = {
    async *stream({ task }) {
      started.push(task);
      if (task === 'failing') throw new Error('broken');
      yield* ['one', 'two'];
    },
  };
  const capped = capModelCalls(model, 1, createStoppedClock());
  const leaving = new AbortController();

  const halfRead = capped.stream({ task: 'half read' });
  await halfRead.next();
  const outcomes = Promise.allSettled([
    capped.stream({ task: 'withdrawn', signal: leaving.signal }).next(),
    capped.stream({ task: 'failing' }).next(),
    capped.stream({ task: 'last' }).next(),
  ]);
  leaving.abort();
  expect(started).toEqual(['half read']);
  await halfRead.return();

  expect(await outcomes).toMatchObject([
    { reason: { failure: 'aborted' } },
    { reason: { message: 'broken' } },
    { value: { value: 'one' } },
  ]);
  expect(started).toEqual(['half read', 'failing', 'last']);
});
