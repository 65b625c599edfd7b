import { and, desc, eq, getTableColumns, inArray, isNotNull, lt, max } from 'drizzle-orm';

import type { Database } from '@/backend/db/database';
import { onlyRow } from '@/backend/db/rows';
import type { Person } from '@/schemas/accounts';
import type { Page } from '@/schemas/paging';

import { personColumns } from '../../accounts';
import { profiles } from '../../accounts/tables';
import { pageOf } from '../pageOf';
import { moderationRecord } from '../tables';

const PAGE_SIZE = 50;

export type RecordEntry = typeof moderationRecord.$inferSelect & { subject: Person };

const { seq, subjectId, note } = moderationRecord;

export async function addToRecord(
  db: Database,
  entry: typeof moderationRecord.$inferInsert
): Promise<void> {
  await db.insert(moderationRecord).values(entry);
}

export async function lastActionSeqOn(db: Database, personId: string): Promise<number> {
  const rows = await db
    .select({ last: max(seq) })
    .from(moderationRecord)
    .where(eq(subjectId, personId));
  return onlyRow(rows).last ?? 0;
}

/** Newest first: the whole record, or what it says about one person. */
export async function listRecord(
  db: Database,
  { personId, beforeSeq }: { personId?: string; beforeSeq?: number }
): Promise<Page<RecordEntry>> {
  const rows = await db
    .select({ ...getTableColumns(moderationRecord), subject: personColumns })
    .from(moderationRecord)
    .innerJoin(profiles, eq(profiles.id, subjectId))
    .where(
      and(
        personId ? eq(subjectId, personId) : undefined,
        beforeSeq ? lt(seq, beforeSeq) : undefined
      )
    )
    .orderBy(desc(seq))
    .limit(PAGE_SIZE + 1);
  return pageOf(rows, PAGE_SIZE, (entry) => `${entry.seq}`);
}

export async function removeNotesAbout(db: Database, deletedIds: string[]): Promise<void> {
  await db
    .update(moderationRecord)
    .set({ note: null })
    .where(and(inArray(subjectId, deletedIds), isNotNull(note)));
}
