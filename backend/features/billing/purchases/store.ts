import { and, desc, eq, getTableColumns, lte, sql } from 'drizzle-orm';

import type { Database } from '@/backend/db/database';
import { newestFirst } from '@/backend/db/paging';
import { onlyRow } from '@/backend/db/rows';
import type { PlanId } from '@/domain/plans';
import type { Payment } from '@/schemas/billing';
import type { Page } from '@/schemas/paging';

import { creditGrants, payments } from '../tables';
import type { PlanPeriod } from './rules';

const PAGE_SIZE = 20;

const { userId: payer, ...paymentColumns } = getTableColumns(payments);

/** False if that store transaction is on record already. */
export async function insertPayment(
  db: Database,
  payment: typeof payments.$inferInsert
): Promise<boolean> {
  const { rowCount } = await db.insert(payments).values(payment).onConflictDoNothing();
  return rowCount === 1;
}

export async function findPayerOf(db: Database, storeTxnId: string): Promise<string | null> {
  const rows = await db.select({ payer }).from(payments).where(eq(payments.storeTxnId, storeTxnId));
  return onlyRow(rows).payer;
}

export async function pageOfPayments(
  db: Database,
  learnerId: string,
  cursor?: string | null
): Promise<Page<Payment>> {
  const page = newestFirst({ time: payments.at, id: payments.id, cursor, size: PAGE_SIZE });
  const rows = await db
    .select(paymentColumns)
    .from(payments)
    .where(and(eq(payer, learnerId), page.where))
    .orderBy(...page.orderBy)
    .limit(page.limit);

  const paid = rows.map((row) => ({ ...row, at: row.at.toISOString() }));
  return page.toPage(paid, (payment) => [new Date(payment.at), payment.id]);
}

export function findAllPayments(db: Database, learnerId: string) {
  return db.select(paymentColumns).from(payments).where(eq(payer, learnerId)).orderBy(payments.at);
}

export async function anonymisePaymentsOf(db: Database, learnerId: string): Promise<void> {
  await db.update(payments).set({ userId: null }).where(eq(payer, learnerId));
}

/** The plan period that had started last by `moment`, whether or not it was over. */
export async function findLatestPeriod(
  db: Database,
  learnerId: string,
  moment: Date
): Promise<PlanPeriod | undefined> {
  const { userId, product, validFrom, expiresAt } = creditGrants;
  const [period] = await db
    .select({ product: sql<PlanId>`${product}`, validFrom, expiresAt })
    .from(creditGrants)
    .where(and(eq(userId, learnerId), sql`${product} <> 'instant'`, lte(validFrom, moment)))
    .orderBy(desc(validFrom), desc(product))
    .limit(1);
  return period;
}
