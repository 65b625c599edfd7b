import { and, eq, gt, sql } from 'drizzle-orm';

import type { Database } from '@/backend/db/database';
import { newestFirst } from '@/backend/db/paging';
import { toAiSession } from '@/backend/features/tutor';
import { aiSessions } from '@/backend/features/tutor/tables';
import type { LangCode } from '@/domain/languages';
import type { HistoryPageRequest, SessionSummary } from '@/schemas/history';
import type { Page } from '@/schemas/paging';

const PAGE_SIZE = 20;
const PREVIEW_CHARACTERS = 160;

const preview = sql<string>`(
  select left(text, ${PREVIEW_CHARACTERS}) from ai_messages
  where session_id = ai_sessions.id and turn = 1 and role = 'user'
)`;

const correctionCount = sql`(
  select count(*) from ai_messages join corrections on message_id = ai_messages.id
  where session_id = ai_sessions.id and not dismissed
)`.mapWith(Number);

function isInHistoryOf(learnerId: string) {
  return and(eq(aiSessions.userId, learnerId), gt(aiSessions.messageCount, 0));
}

export async function listSessions(
  db: Database,
  learnerId: string,
  { lang, kind, cursor }: HistoryPageRequest
): Promise<Page<SessionSummary>> {
  const keyset = newestFirst({
    time: aiSessions.startedAt,
    id: aiSessions.id,
    cursor,
    size: PAGE_SIZE,
  });
  const isListed = and(
    isInHistoryOf(learnerId),
    lang && eq(aiSessions.lang, lang),
    kind && eq(aiSessions.kind, kind)
  );
  const rows = await db
    .select({ session: aiSessions, preview, correctionCount })
    .from(aiSessions)
    .where(and(isListed, keyset.where))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit);

  const page = keyset.toPage(rows, ({ session }) => [session.startedAt, session.id]);
  const items = page.items.map(({ session, ...summary }) => ({
    ...toAiSession(session),
    ...summary,
  }));
  return { ...page, items };
}

/** Looks each language up in the index, where `distinct` would read every session. */
export async function listLanguages(db: Database, learnerId: string): Promise<LangCode[]> {
  const { rows } = await db.execute<{ code: LangCode }>(sql`
    select code from unnest(enum_range(null::lang_code)) as code, lateral (
      select lang from ${aiSessions} where ${isInHistoryOf(learnerId)} and lang >= code
      order by lang limit 1
    ) as nearest
    where lang = code
  `);
  return rows.map(({ code }) => code);
}
