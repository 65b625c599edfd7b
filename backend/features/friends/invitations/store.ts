import { and, eq, gt, inArray, isNull, lte, not, or, type SQL } from 'drizzle-orm';

import type { Database } from '@/backend/db/database';
import { onlyRow } from '@/backend/db/rows';
import type { Invitation } from '@/schemas/friends';

import { personColumns } from '../../accounts';
import { profiles } from '../../accounts/tables';
import { blockedEitherWay } from '../../safety';
import { invitations, type InvitationRow } from '../tables';

const MAX_LISTED = 20;

const { id, fromId, toId, lang, mode, roomId, expiresAt } = invitations;

const involving = (learnerId: string) => or(eq(fromId, learnerId), eq(toId, learnerId));

/** Which invitations `deleteInvitations` is to take. */
export const those = {
  involving,
  from: (learnerId: string) => eq(fromId, learnerId),
  between: (pair: string[]) => and(inArray(fromId, pair), inArray(toId, pair)),
  expiredBy: (now: Date) => lte(expiresAt, now),
  unanswered: (invitationId: string, learnerId: string) =>
    and(eq(id, invitationId), involving(learnerId), isNull(roomId)),
};

export function deleteInvitations(db: Database, which: SQL | undefined): Promise<InvitationRow[]> {
  return db.delete(invitations).where(which).returning();
}

export function insertInvitation(
  db: Database,
  invitation: typeof invitations.$inferInsert
): Promise<InvitationRow> {
  return db.insert(invitations).values(invitation).returning().then(onlyRow);
}

export async function lockInvitationTo(
  db: Database,
  learnerId: string,
  invitationId: string
): Promise<InvitationRow | undefined> {
  const [row] = await db
    .select()
    .from(invitations)
    .where(and(eq(id, invitationId), eq(toId, learnerId)))
    .for('update');
  return row;
}

export async function updateInvitation(
  db: Database,
  invitationId: string,
  changes: Partial<InvitationRow>
): Promise<void> {
  await db.update(invitations).set(changes).where(eq(id, invitationId));
}

export function listInvitations(db: Database, learnerId: string, now: Date): Promise<Invitation[]> {
  return db
    .select({ id, from: personColumns, lang, mode, roomId })
    .from(invitations)
    .innerJoin(profiles, eq(profiles.id, fromId))
    .where(and(involving(learnerId), gt(expiresAt, now), not(blockedEitherWay(learnerId, fromId))))
    .orderBy(expiresAt)
    .limit(MAX_LISTED);
}
