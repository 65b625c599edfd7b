import { DAY_MS, SECOND_MS } from '@/domain/durations';
import { sumOf } from '@/domain/sumOf';
import { buy, leaveCredit, someUse } from '@/tests/support/credits';
import { serverForFile } from '@/tests/support/serverForFile';

import { secondsToTalk, spendSeconds } from '../ledger/seconds';

const server = serverForFile();

test('the ticks of a call add up on one line, and stop at zero', async () => {
  const learner = await server.addLearner();
  await leaveCredit(server, learner, { voiceSeconds: 10 });
  const call = someUse(learner, 'voice');

  const ticks = await Promise.all(
    Array.from({ length: 15 }, () => spendSeconds(server.platform, call, 1))
  );

  const { voiceSeconds, messages, usage } = await learner.api.billing.summary.query();
  expect(sumOf(ticks, (tick) => tick.spentSeconds)).toBe(10);
  expect({ voiceSeconds, messages }).toEqual({ voiceSeconds: 0, messages: 60 });
  expect(usage.filter((line) => line.sessionId === call.sessionId)).toMatchObject([
    { kind: 'voice', voiceSeconds: 10, messages: 0 },
  ]);
});

test('a call can last only until its one grant expires', async () => {
  const learner = await server.addLearner();
  await buy(learner);
  await server.advance(7 * DAY_MS - 20 * SECOND_MS);
  expect(await secondsToTalk(server.platform, learner.id)).toBe(20);

  await server.advance(30 * SECOND_MS);

  expect(await spendSeconds(server.platform, someUse(learner, 'voice'), 30)).toEqual({
    spentSeconds: 20,
    remainingSeconds: 0,
  });
});

test('a call goes on across a renewal, and each period pays for its own seconds', async () => {
  const learner = await server.addLearner();
  await buy(learner, 'premium_week');
  await buy(learner, 'plus_week');
  await server.advance(7 * DAY_MS - 20 * SECOND_MS);
  expect(await secondsToTalk(server.platform, learner.id)).toBe(20 + 3600);

  await server.advance(30 * SECOND_MS);
  const spent = await spendSeconds(server.platform, someUse(learner, 'voice'), 30);

  const { usage } = await learner.api.billing.summary.query();
  expect(spent).toEqual({ spentSeconds: 30, remainingSeconds: 3590 });
  expect(Object.fromEntries(usage.map((line) => [line.product, line.voiceSeconds]))).toEqual({
    premium_week: 20,
    plus_week: 10,
  });
});
