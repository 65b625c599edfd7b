import { and, eq, lte, sql } from 'drizzle-orm';

import type { Database } from '@/backend/db/database';
import { onlyRow } from '@/backend/db/rows';

import { reservations } from '../tables';

type Row = typeof reservations.$inferSelect;
type Send = Pick<Row, 'userId' | 'sessionId' | 'clientId'>;

function isFor(send: Send) {
  return and(
    eq(reservations.userId, send.userId),
    eq(reservations.sessionId, send.sessionId),
    eq(reservations.clientId, send.clientId)
  );
}

export function insertReservation(db: Database, reservation: Omit<Row, 'id'>): Promise<Row> {
  return db.insert(reservations).values(reservation).returning().then(onlyRow);
}

/** The id changes, so that the attempt which made the reservation can no longer refund it. */
export async function takeOver(db: Database, send: Send, refundAt: Date): Promise<Row | undefined> {
  const [row] = await db
    .update(reservations)
    .set({ id: sql`default`, refundAt })
    .where(isFor(send))
    .returning();
  return row;
}

export async function deleteForSend(db: Database, send: Send): Promise<Row | undefined> {
  const [row] = await db.delete(reservations).where(isFor(send)).returning();
  return row;
}

export async function deleteById(db: Database, id: string): Promise<Row | undefined> {
  const [row] = await db.delete(reservations).where(eq(reservations.id, id)).returning();
  return row;
}

export function findOverdue(db: Database, now: Date, limit: number): Promise<Row[]> {
  return db.select().from(reservations).where(lte(reservations.refundAt, now)).limit(limit);
}
