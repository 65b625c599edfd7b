import { eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import type { Database } from '@/backend/db/database';
import type { LineHelp } from '@/schemas/lineHelp';

import type { HelpedLine } from '../hooks';
import { findSession } from '../sessions/store';
import { aiMessages, aiSessions } from '../tables';

/** Merges in the database, since a translation and a reading may be saved at the same moment. */
export function withHelp(column: PgColumn, added: LineHelp): SQL {
  return sql`coalesce(${column}, '{}') || ${JSON.stringify(added)}::jsonb`;
}

/** The id of a learner's line stands for Wren's "how to say it". */
export async function findSessionLine(
  db: Database,
  { learnerId, lineId }: { learnerId: string; lineId: string }
): Promise<HelpedLine | undefined> {
  const [message] = await db.select().from(aiMessages).where(eq(aiMessages.id, lineId));
  const session = await findSession(db, { id: message?.sessionId ?? lineId, userId: learnerId });
  if (!session) return undefined;

  const text = message?.role === 'user' ? message.howToSay : (message?.text ?? session.opener);
  if (!text) return undefined;

  const isOpener = lineId === session.id;
  const save = isOpener ? addOpenerHelp : addMessageHelp;
  return {
    text,
    lang: session.lang,
    explainLang: session.explainLang,
    help: (isOpener ? session.openerHelp : message?.help) ?? {},
    addHelp: (added) => save(db, lineId, added),
  };
}

async function addOpenerHelp(db: Database, sessionId: string, added: LineHelp): Promise<void> {
  const openerHelp = withHelp(aiSessions.openerHelp, added);
  await db.update(aiSessions).set({ openerHelp }).where(eq(aiSessions.id, sessionId));
}

async function addMessageHelp(db: Database, messageId: string, added: LineHelp): Promise<void> {
  const help = withHelp(aiMessages.help, added);
  await db.update(aiMessages).set({ help }).where(eq(aiMessages.id, messageId));
}
