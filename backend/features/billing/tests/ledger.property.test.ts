import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { createStoppedClock } from '@/dev/stand-ins/clock';
import { issueReceipt } from '@/dev/stand-ins/store/receipts';
import { DAY_MS, HOUR_MS, SECOND_MS } from '@/domain/durations';
import { PRODUCT_IDS, PRODUCTS } from '@/domain/plans';
import { sumOf } from '@/domain/sumOf';
import { someUse } from '@/tests/support/credits';
import { serverForFile } from '@/tests/support/serverForFile';

import { redeemReceipt, refundMessage, reserveMessage, settleMessage, spendSeconds } from '..';
import { refundAbandonedMessages, RESERVATION_MS } from '../ledger/messages';
import { pageOfUsage } from '../ledger/usageStore';
import { summariseBilling } from '../summary';

const server = serverForFile();

const step = (kind, detail) => fc.tuple(fc.constant(kind), detail);
const steps = fc.array(
  fc.oneof(
    step('buy', fc.constantFrom(...PRODUCT_IDS)),
    step('send', fc.constantFrom('answered', 'failed', 'crashed', 'answeredLate')),
    step('talk', fc.integer({ min: 1, max: 4000 })),
    step('wait', fc.constantFrom(HOUR_MS, 3 * DAY_MS, 7 * DAY_MS - HOUR_MS, 7 * DAY_MS))
  ),
  { minLength: 8, maxLength: 20, size: 'max' }
);

/** The real ledger beside a plain one, which spends a single second or message at a time. */
async function twinLedgers() {
  const learner = await server.addLearner();
  const clock = createStoppedClock();
  const platform = { ...server.platform, clock };
  const summary = () => summariseBilling(platform, learner.id);
  const plain = [];

  const validAt = (ms) => plain.filter((grant) => grant.fromMs <= ms && ms < grant.untilMs);
  function takeOne(unit, ms = +clock.now()) {
    const grant = validAt(ms).find((candidate) => candidate[unit] > 0);
    if (grant) grant[unit] -= 1;
  }
  function unlessNoCredit(error) {
    expect(error.code).toBe('PAYMENT_REQUIRED');
    expect(sumOf(validAt(+clock.now()), (grant) => grant.messages)).toBe(0);
  }

  async function allUsage(cursor?) {
    const { items, nextCursor } = await pageOfUsage(platform.db, learner.id, cursor);
    return nextCursor ? [...items, ...(await allUsage(nextCursor))] : items;
  }

  return {
    wait: clock.advance,

    async buy(product) {
      await redeemReceipt(platform, learner.profile, issueReceipt(product, clock.now()));
      const { grants } = await summary();
      const { id, validFrom, expiresAt } = grants.find((a) => !plain.some((b) => a.id === b.id));
      const dates = { fromMs: Date.parse(validFrom), untilMs: Date.parse(expiresAt) };
      const tieBreak = `${PRODUCT_IDS.indexOf(product)}${id}`;

      plain.push({ id, product, tieBreak, ...dates, ...PRODUCTS[product] });
      plain.sort((a, b) => a.untilMs - b.untilMs || a.tieBreak.localeCompare(b.tieBreak));
    },

    async send(ending) {
      const reserving = reserveMessage(platform, someUse(learner), randomUUID());
      const reservation = await reserving.catch(unlessNoCredit);
      if (!reservation) return;
      if (ending === 'failed') return refundMessage(platform, reservation);

      if (ending !== 'answered') {
        await clock.advance(RESERVATION_MS);
        await refundAbandonedMessages.run(platform);
      }
      if (ending === 'crashed') return;
      await settleMessage(platform, reservation).catch(unlessNoCredit);
      takeOne('messages');
    },

    async talk(seconds) {
      for (let second = 0; second < seconds; second += 1) {
        takeOne('voiceSeconds', +clock.now() + second * SECOND_MS);
      }
      await clock.advance(seconds * SECOND_MS);
      await spendSeconds(platform, someUse(learner, 'voice'), seconds);
    },

    async expectToAgree() {
      const [balance, usage] = await Promise.all([summary(), allUsage()]);
      for (const unit of ['voiceSeconds', 'messages']) {
        expect(balance[unit]).toBe(sumOf(validAt(+clock.now()), (grant) => grant[unit]));
        for (const grant of plain) {
          const lines = usage.filter((line) => line.grantId === grant.id);
          expect(grant[unit] + sumOf(lines, (line) => line[unit])).toBe(
            PRODUCTS[grant.product][unit]
          );
        }
      }
    },
  };
}

test('after any steps the balance is what unexpired grants have left, and usage is the rest', () =>
  fc.assert(
    fc.asyncProperty(steps, async (run) => {
      const ledgers = await twinLedgers();
      for (const [kind, detail] of run) {
        await ledgers[kind](detail);
        await ledgers.expectToAgree();
      }
    }),
    { numRuns: 25 }
  ));
