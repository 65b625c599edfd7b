import { PLAN_IDS } from '@/domain/plans';

import { offerOf, runningPlan } from '../logic/plan';

const entitlement = { active: true, product: 'premium_week', renewsAt: '2027-03-08T12:00:00Z' };
const renewingAs = (renewsAs) => [{ productId: 'premium_week', renewsAs }];
const paidAhead = [{ product: 'plus_month', hasStarted: false }];

test.each([
  ['the store does not know the plan', [], [], ['downgrade', 'downgrade', 'current', 'upgrade']],
  ['it is cancelled', [], renewingAs(null), ['downgrade', 'downgrade', 'keep', 'upgrade']],
  ['a change is chosen', [], renewingAs('plus_week'), ['next', 'downgrade', 'keep', 'upgrade']],
  ['a change is paid for', paidAhead, [], ['downgrade', 'next', 'keep', 'upgrade']],
])('the offers to a weekly Premium learner when %s', (_, grants, inStore, offers) => {
  const running = runningPlan({ entitlement, grants }, inStore);
  expect(PLAN_IDS.map((plan) => offerOf(plan, running))).toEqual(offers);
});
