import { noStoreReceipts } from '@/backend/adapters/noStoreReceipts';
import { createStandInBilling } from '@/dev/stand-ins/store/billing';
import { standInReceipts } from '@/dev/stand-ins/store/receipts';
import { systemClock } from '@/domain/clock';
import { DAY_MS } from '@/domain/durations';
import { PRODUCT_IDS } from '@/domain/plans';
import { createClients } from '@/lib/api';
import { buy } from '@/tests/support/credits';
import { serverForFile } from '@/tests/support/serverForFile';

const server = serverForFile();

async function standInCustomer() {
  const learner = await server.addLearner();
  const { http } = createClients({
    serverUrl: server.url,
    clock: systemClock,
    readToken: () => learner.token,
    onAnswer() {},
    onUnreachable() {},
  });

  return {
    learner,
    billing: createStandInBilling(http),
    receipts: standInReceipts,
    endPurchasesAs: (answer) => learner.post('/dev/store/controls', { answer }),
    cancelPlan: () => learner.post('/dev/store/controls', { renews: false }),
    passAWeek: () => server.advance(7 * DAY_MS),
  };
}

describe.each([['the stand-in store', standInCustomer]])('%s', (_name, newCustomer) => {
  test('sells every product, and its receipt verifies as that product at that price', async () => {
    const { billing, receipts } = await newCustomer();
    const products = await billing.listProducts();
    expect(products.map(({ productId }) => productId)).toEqual(PRODUCT_IDS);

    for (const { productId, ...price } of products) {
      const { receipt } = await billing.purchase(productId);
      expect(await receipts.verify(receipt)).toMatchObject({ product: productId, ...price });
    }
  });

  test('an edited receipt does not verify, and none does on a server with no store', async () => {
    const { billing, receipts } = await newCustomer();
    const { receipt } = await billing.purchase('instant');

    for (const edited of ['', receipt.slice(1), receipt.slice(0, -1), `${receipt}.`]) {
      expect(await receipts.verify(edited)).toBeNull();
    }
    expect(await noStoreReceipts.verify(receipt)).toBeNull();
  });

  test('a charge is reported until it is finished', async () => {
    const { billing } = await newCustomer();
    const { receipt } = await billing.purchase('instant');
    expect(await billing.currentEntitlements()).toMatchObject([{ receipt, renewsAs: null }]);

    await billing.finish(receipt);
    await billing.finish(receipt);

    expect(await billing.restore()).toEqual([]);
  });

  test.each(['cancelled', 'refused'])('a %s purchase charges nothing', async (status) => {
    const { billing, endPurchasesAs } = await newCustomer();
    await endPurchasesAs(status);

    expect(await billing.purchase('plus_week')).toEqual({ status });
    expect(await billing.currentEntitlements()).toEqual([]);
  });

  test('a downgrade waits for the renewal, which is a new transaction', async () => {
    const { billing, receipts, passAWeek } = await newCustomer();
    const { receipt } = await billing.purchase('premium_week');
    await billing.finish(receipt);
    expect(await billing.purchase('plus_week')).toEqual({ status: 'scheduled' });
    expect(await billing.restore()).toMatchObject([{ receipt, renewsAs: 'plus_week' }]);

    await passAWeek();

    const [renewal] = await billing.currentEntitlements();
    const charge = await receipts.verify(renewal.receipt);
    expect(charge.product).toBe('plus_week');
    expect(charge.storeTxnId).not.toBe((await receipts.verify(receipt)).storeTxnId);
  });

  test('a cancelled plan runs out its period, then lapses', async () => {
    const { billing, cancelPlan, passAWeek } = await newCustomer();
    await billing.finish((await billing.purchase('plus_week')).receipt);

    await cancelPlan();
    expect(await billing.currentEntitlements()).toMatchObject([{ renewsAs: null }]);
    await passAWeek();
    expect(await billing.currentEntitlements()).toEqual([]);
  });
});

test('the stand-in store renews a plan that was bought before it started', async () => {
  const { learner, billing, passAWeek } = await standInCustomer();
  await buy(learner, 'plus_week');
  const redeemLatest = async () => {
    const [{ receipt }] = await billing.currentEntitlements();
    return learner.api.billing.redeem.mutate({ receipt });
  };

  expect((await redeemLatest()).payments).toHaveLength(1);
  await passAWeek();

  const renewed = await redeemLatest();
  expect(renewed.payments).toHaveLength(2);
  expect(renewed).toMatchObject({ messages: 300, entitlement: { active: true } });
});
