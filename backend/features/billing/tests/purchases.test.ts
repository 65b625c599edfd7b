import { issueReceipt, standInReceipts } from '@/dev/stand-ins/store/receipts';
import { DAY_MS } from '@/domain/durations';
import { refusal } from '@/tests/support/client';
import { buy, receiptFor, someUse, spendMessages } from '@/tests/support/credits';
import { serverForFile } from '@/tests/support/serverForFile';

import { validityFrom } from '../purchases/rules';
import { grantPack, redeemReceipt } from '../purchases/service';
import { summariseBilling } from '../summary';

const server = serverForFile();

const inDays = (days) => new Date(server.clock.now().getTime() + days * DAY_MS);
const redeem = (learner, receipt) => learner.api.billing.redeem.mutate({ receipt });

describe('receipts', () => {
  test.each([
    ['instant', 15, 60],
    ['plus_week', 60, 300],
    ['plus_month', 240, 1200],
    ['premium_week', 150, 800],
    ['premium_month', 600, 3000],
  ])('%s gives %i minutes and %i messages', async (product, minutes, messages) => {
    expect(await buy(await server.addLearner(), product)).toMatchObject({
      voiceSeconds: minutes * 60,
      messages,
      payments: [{ product, currency: 'USD' }],
    });
  });

  test('one that is reported again, or many times at once, pays and grants once', async () => {
    const learner = await server.addLearner();
    const receipt = await receiptFor(learner, 'instant');
    await Promise.all([1, 2, 3, 4].map(() => redeem(learner, receipt)));
    await spendMessages(server.platform, someUse(learner), 2);

    const { messages, grants, payments } = await redeem(learner, ` ${receipt}\n`);

    expect([messages, grants.length, payments.length]).toEqual([58, 1, 1]);
  });

  test('of two accounts that race for one, one is refused', async () => {
    const learners = [await server.addLearner(), await server.addLearner()];
    const receipt = await receiptFor(learners[0], 'instant');

    const tries = await Promise.allSettled(learners.map((learner) => redeem(learner, receipt)));

    expect(tries.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: refusal('billing:refusals.receiptUsed') },
    ]);
  });

  test('one that the store does not vouch for grants nothing', async () => {
    const learner = await server.addLearner();

    await expect(redeem(learner, 'instant')).rejects.toMatchObject(
      refusal('billing:refusals.receiptNotValid')
    );
    expect(await learner.api.billing.summary.query()).toMatchObject({ messages: 0, payments: [] });
  });

  test('a pack expires 7 days after it was bought, however late it is redeemed', async () => {
    const learner = await server.addLearner();
    await redeem(learner, issueReceipt('instant', inDays(-6)));

    await server.advance(DAY_MS - 1);
    expect((await learner.api.billing.summary.query()).messages).toBe(60);
    await server.advance(1);
    expect(await learner.api.billing.summary.query()).toMatchObject({ messages: 0, grants: [] });
  });

  test('the payment history is paged, newest first', async () => {
    const learner = await server.addLearner();
    const dates = Array.from({ length: 21 }, (_, index) => inDays(-index));
    await Promise.all(dates.map((date) => redeem(learner, issueReceipt('instant', date))));

    const first = await learner.api.billing.payments.query();
    const second = await learner.api.billing.payments.query({ cursor: first.nextCursor });

    expect([...first.items, ...second.items].map(({ at }) => new Date(at))).toEqual(dates);
    expect(second.nextCursor).toBeNull();
  });
});

describe('plans', () => {
  test.each([
    ['2027-01-31T12:00:00Z', 'UTC', '2027-02-28T12:00:00Z'],
    ['2028-01-31T12:00:00Z', 'UTC', '2028-02-29T12:00:00Z'],
    ['2027-01-31T08:00:00+09:00', 'Asia/Tokyo', '2027-02-28T08:00:00+09:00'],
    ['2027-03-01T08:00:00+09:00', 'Asia/Tokyo', '2027-04-01T08:00:00+09:00'],
  ])('a month bought at %s in %s ends at %s', (start, timezone, end) => {
    expect(validityFrom(new Date(start), 'plus_month', timezone).expiresAt).toEqual(new Date(end));
  });

  test('a renewal starts when the period ends, also if charged early, and carries nothing over', async () => {
    const learner = await server.addLearner();
    await buy(learner, 'plus_week');
    await spendMessages(server.platform, someUse(learner), 3);
    await server.advance(6 * DAY_MS);
    expect((await buy(learner, 'plus_week')).messages).toBe(297);

    await server.advance(DAY_MS);

    expect(await learner.api.billing.summary.query()).toMatchObject({
      messages: 300,
      entitlement: { plan: 'plus', period: 'week', renewsAt: inDays(7).toISOString() },
    });
  });

  test('an upgrade starts now and leaves the old grant, which outlasts a lapse', async () => {
    const learner = await server.addLearner();
    await buy(learner, 'plus_month');
    expect(await buy(learner, 'premium_week')).toMatchObject({
      messages: 1200 + 800,
      entitlement: { active: true, plan: 'premium' },
    });

    await server.advance(7 * DAY_MS);

    expect(await learner.api.billing.summary.query()).toMatchObject({
      messages: 1200,
      entitlement: { active: false, plan: 'none', lapsed: { product: 'premium_week' } },
    });
  });

  test('a downgrade starts at renewal', async () => {
    const learner = await server.addLearner();
    await buy(learner, 'premium_week');
    await server.advance(DAY_MS);
    expect(await buy(learner, 'plus_week')).toMatchObject({
      messages: 800,
      entitlement: { plan: 'premium' },
    });

    await server.advance(6 * DAY_MS);

    expect(await learner.api.billing.summary.query()).toMatchObject({
      messages: 300,
      entitlement: { plan: 'plus' },
    });
  });

  test('periods that are paid ahead wait in line', async () => {
    const learner = await server.addLearner();
    await Promise.all([1, 2, 3].map(() => buy(learner, 'plus_week')));

    const { grants } = await learner.api.billing.summary.query();

    expect(grants.map(({ validFrom }) => new Date(validFrom))).toEqual([0, 7, 14].map(inDays));
  });

  test("a store's own dates for a period are kept", async () => {
    const learner = await server.addLearner();
    const validity = { validFrom: inDays(0), expiresAt: inDays(10) };
    const verify = async (receipt) => ({ ...(await standInReceipts.verify(receipt)), validity });

    const platform = { ...server.platform, receipts: { verify } };
    await redeemReceipt(platform, learner.profile, await receiptFor(learner, 'plus_week'));

    const { entitlement } = await learner.api.billing.summary.query();
    expect(entitlement.renewsAt).toBe(inDays(10).toISOString());
  });
});

test('a pack from staff is a grant with no payment', async () => {
  const learner = await server.addLearner();
  await grantPack(server.platform, learner.profile);

  expect(await learner.api.billing.summary.query()).toMatchObject({
    messages: 60,
    grants: [{ expiresAt: inDays(7).toISOString() }],
    payments: [],
  });
});

test('the ledger is exported, then erased with the account, whose receipts stay used', async () => {
  const learner = await server.addLearner();
  const receipt = await receiptFor(learner, 'instant');
  await redeem(learner, receipt);
  await spendMessages(server.platform, someUse(learner), 1);
  expect(await learner.api.account.export.mutate()).toMatchObject({
    payments: [{ amountMinor: 199 }],
    creditGrants: [{ usedMessages: 1 }],
    creditUsage: [{ messages: 1 }],
  });

  await learner.api.account.delete.mutate({ confirmation: 'DELETE' });
  await server.runDue();

  expect(await summariseBilling(server.platform, learner.id)).toMatchObject({
    grants: [],
    payments: [],
    usage: [],
  });
  await expect(redeem(await server.addLearner(), receipt)).rejects.toMatchObject(
    refusal('billing:refusals.receiptUsed')
  );
});

test('a receipt that is being checked as its account is deleted stays unused', async () => {
  const leaver = await server.addLearner();
  const receipt = issueReceipt('instant', server.clock.now());
  async function verify() {
    await leaver.api.account.delete.mutate({ confirmation: 'DELETE' });
    return standInReceipts.verify(receipt);
  }

  await expect(
    redeemReceipt({ ...server.platform, receipts: { verify } }, leaver.profile, receipt)
  ).rejects.toMatchObject({ code: 'NOT_FOUND' });
  expect(await redeem(await server.addLearner(), receipt)).toMatchObject({ messages: 60 });
});
