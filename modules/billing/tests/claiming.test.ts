import { buy, claimAll } from '../logic/claiming';

const USED = { reason: 'billing:refusals.receiptUsed', values: {}, message: '' };

function tillThatFails(failures) {
  const finished = [];
  return {
    finished,
    billing: {
      purchase: async () => ({ status: 'purchased', receipt: 'new' }),
      finish: async (receipt) => finished.push(receipt),
    },
    redeem: (receipt) => (receipt in failures ? Promise.reject(failures[receipt]) : undefined),
  };
}

test('a charge that the server did not hear of stays unfinished in the store', async () => {
  const till = tillThatFails({ new: new Error('no network') });

  expect(await buy(till, 'instant')).toBe('cutOff');
  expect(till.finished).toEqual([]);
});

test('a refused receipt is not promised for later', async () => {
  await expect(buy(tillThatFails({ new: USED }), 'instant')).rejects.toBe(USED);
});

test("another account's purchase does not hold up the learner's own", async () => {
  const till = tillThatFails({ theirs: USED });

  await expect(claimAll(till, [{ receipt: 'theirs' }, { receipt: 'mine' }])).rejects.toBe(USED);
  expect(till.finished).toEqual(['mine']);
});
