import * as z from 'zod';

import { validityFrom } from '@/backend/features/billing';
import type { Clock } from '@/domain/clock';
import { isPlan, isUpgrade, PRODUCT_IDS, type PlanId, type ProductId } from '@/domain/plans';
import type { PurchaseOutcome, StoreProduct, StorePurchase } from '@/lib/ports/billing';
import type { BillingSummary } from '@/schemas/billing';

import { CURRENCIES, priceOf } from './prices';
import { issueReceipt, receiptOf } from './receipts';

export const controlsSchema = z.object({
  /** How purchases end. */
  answer: z.enum(['approved', 'cancelled', 'refused']),
  /** Off, as when the learner has cancelled the plan in the store: it lapses when its time is up. */
  renews: z.boolean(),
  currency: z.enum(CURRENCIES),
});
export type StoreControls = z.infer<typeof controlsSchema>;

interface Charge {
  productId: ProductId;
  receipt: string;
  isFinished: boolean;
}

interface Subscription {
  plan: PlanId;
  nextPlan: PlanId;
  receipt: string;
  endsAt: Date;
}

/** One customer of a store that behaves as the phone stores do, and takes no money. */
export class StoreAccount {
  controls: StoreControls = { answer: 'approved', renews: true, currency: 'USD' };
  private readonly charges: Charge[] = [];
  private subscription: Subscription | undefined;

  constructor(
    private readonly clock: Clock,
    private readonly timezone: string
  ) {}

  /** Takes on a plan that was bought before this store was started, so that it renews here. */
  resume({ entitlement, payments }: BillingSummary): void {
    if (!entitlement.active) return;
    const { product: plan, renewsAt } = entitlement;
    const payment = payments.find(({ product }) => product === plan);
    if (!payment) return;

    const receipt = receiptOf(payment);
    this.charges.push({ productId: plan, receipt, isFinished: true });
    this.subscription = { plan, nextPlan: plan, receipt, endsAt: new Date(renewsAt) };
  }

  products(): StoreProduct[] {
    const { currency } = this.controls;
    return PRODUCT_IDS.map((productId) => ({ productId, ...priceOf(productId, currency) }));
  }

  purchase(productId: ProductId): PurchaseOutcome {
    const now = this.clock.now();
    if (this.controls.answer !== 'approved') return { status: this.controls.answer };
    if (!isPlan(productId)) return { status: 'purchased', receipt: this.charge(productId, now) };

    const running = this.runningSubscription();
    this.controls.renews = true;
    if (running && !isUpgrade(running.plan, productId)) {
      running.nextPlan = productId;
      return { status: 'scheduled' };
    }
    return { status: 'purchased', receipt: this.startPeriod(productId, now) };
  }

  entitlements(): StorePurchase[] {
    const running = this.runningSubscription();

    return this.charges.flatMap(({ productId, receipt, isFinished }) => {
      if (receipt === running?.receipt) {
        return { productId, receipt, renewsAs: this.controls.renews ? running.nextPlan : null };
      }
      return isFinished ? [] : { productId, receipt, renewsAs: null };
    });
  }

  finish(receipt: string): void {
    const charge = this.charges.find((candidate) => candidate.receipt === receipt);
    if (charge) charge.isFinished = true;
  }

  adjust(changes: Partial<StoreControls>): void {
    // What fell due before now is decided by the controls as they were.
    this.runningSubscription();
    this.controls = { ...this.controls, ...changes };
  }

  /** Brought up to date first: renewed for each period that has ended, or lapsed. */
  private runningSubscription(): Subscription | undefined {
    while (this.subscription && this.subscription.endsAt <= this.clock.now()) {
      const { nextPlan, endsAt } = this.subscription;
      this.subscription = undefined;
      if (this.controls.renews) this.startPeriod(nextPlan, endsAt);
    }
    return this.subscription;
  }

  private startPeriod(plan: PlanId, at: Date): string {
    const receipt = this.charge(plan, at);
    const { expiresAt } = validityFrom(at, plan, this.timezone);
    this.subscription = { plan, nextPlan: plan, receipt, endsAt: expiresAt };
    return receipt;
  }

  private charge(productId: ProductId, at: Date): string {
    const receipt = issueReceipt(productId, at, this.controls.currency);
    this.charges.push({ productId, receipt, isFinished: false });
    return receipt;
  }
}
