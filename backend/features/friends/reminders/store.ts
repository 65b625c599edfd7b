import { and, eq, isNull, lte, not, sql } from 'drizzle-orm';

import type { Database } from '@/backend/db/database';

import { profiles } from '../../accounts/tables';
import { directMessages, friendships, remindedLearners } from '../tables';

/** Marks what has waited since `since`, each thing once, and gives those for whom it waits. */
export async function claimOverdue(db: Database, since: Date): Promise<string[]> {
  const { readAt, isOverdue, sentAt, toId, friendshipId } = directMessages;
  const messages = db.$with('messages').as(
    db
      .update(directMessages)
      .set({ isOverdue: true })
      .where(and(isNull(readAt), not(isOverdue), lte(sentAt, since)))
      .returning({ toId, friendshipId })
  );
  const readers = await db
    .with(messages)
    .selectDistinct({ id: messages.toId })
    .from(messages)
    .innerJoin(friendships, eq(friendships.id, messages.friendshipId))
    .where(eq(friendships.state, 'accepted'));

  const addressees = await db
    .update(friendships)
    .set({ isOverdue: true })
    .where(
      and(
        eq(friendships.state, 'pending'),
        not(friendships.isOverdue),
        lte(friendships.activeAt, since)
      )
    )
    .returning({ id: friendships.addresseeId });

  return [...readers, ...addressees].map(({ id }) => id);
}

/** Marks and gives those among them who want a mail and have not had theirs. */
export function claimReminders(db: Database, learnerIds: string[]): Promise<{ userId: string }[]> {
  const isAmongThem = sql`${profiles.id} = any(${sql.param(learnerIds)})`;
  const willing = db
    .select({ userId: profiles.id })
    .from(profiles)
    .where(and(isAmongThem, eq(profiles.notificationsOn, true)));
  return db.insert(remindedLearners).select(willing).onConflictDoNothing().returning();
}

export async function forgetReminder(db: Database, learnerId: string): Promise<void> {
  await db.delete(remindedLearners).where(eq(remindedLearners.userId, learnerId));
}
