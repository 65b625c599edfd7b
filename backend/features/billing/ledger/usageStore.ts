import { and, eq, getTableColumns, sql } from 'drizzle-orm';

import type { Database } from '@/backend/db/database';
import { placeholders, preparedOnce } from '@/backend/db/prepared';
import { newestFirst } from '@/backend/db/paging';
import type { UsageLine } from '@/schemas/billing';
import type { Page } from '@/schemas/paging';

import { creditGrants, usageLines } from '../tables';

const PAGE_SIZE = 20;

const { userId: owner, ...lineColumns } = getTableColumns(usageLines);

const mergeUsageLine = preparedOnce((db) =>
  db
    .insert(usageLines)
    .values(
      placeholders(
        'userId',
        'grantId',
        'sessionId',
        'kind',
        'lang',
        'voiceSeconds',
        'messages',
        'at'
      )
    )
    .onConflictDoUpdate({
      target: [usageLines.grantId, usageLines.sessionId],
      set: {
        voiceSeconds: sql`${usageLines.voiceSeconds} + excluded.voice_seconds`,
        messages: sql`${usageLines.messages} + excluded.messages`,
      },
    })
    .prepare('merge_usage_line')
);

export async function addToUsageLine(
  db: Database,
  line: typeof usageLines.$inferInsert
): Promise<void> {
  await mergeUsageLine(db).execute({ voiceSeconds: 0, messages: 0, ...line });
}

export async function pageOfUsage(
  db: Database,
  learnerId: string,
  cursor?: string | null
): Promise<Page<UsageLine>> {
  const page = newestFirst({ time: usageLines.at, id: usageLines.id, cursor, size: PAGE_SIZE });
  const rows = await db
    .select({ ...lineColumns, product: creditGrants.product })
    .from(usageLines)
    .innerJoin(creditGrants, eq(creditGrants.id, usageLines.grantId))
    .where(and(eq(owner, learnerId), page.where))
    .orderBy(...page.orderBy)
    .limit(page.limit);

  const lines = rows.map((row) => ({ ...row, at: row.at.toISOString() }));
  return page.toPage(lines, (line) => [new Date(line.at), line.id]);
}

export function findAllUsage(db: Database, learnerId: string) {
  return db.select(lineColumns).from(usageLines).where(eq(owner, learnerId)).orderBy(usageLines.at);
}
