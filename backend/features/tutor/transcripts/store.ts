import { and, between, eq, getTableColumns, inArray, sql, type SQL } from 'drizzle-orm';

import type { Database } from '@/backend/db/database';
import type { LearnerLine, SavedCorrection, TranscriptLine, TutorLine } from '@/schemas/tutor';

import { aiMessages, aiSessions, corrections } from '../tables';

export interface SavedTurn {
  number: number;
  learnerLine: LearnerLine;
  tutorLine: TutorLine;
}

interface PlacedLine {
  sessionId: string;
  turn: number;
  line: TranscriptLine;
}

// Written out, because Drizzle leaves table names off the columns of a select from one table.
const correctionsOfMessage = sql<SavedCorrection[]>`(
  select coalesce(jsonb_agg(to_jsonb(card) - 'message_id' - 'position' order by position), '[]')
  from corrections as card
  where card.message_id = ai_messages.id
)`;

type MessageRow = typeof aiMessages.$inferSelect & { corrections: SavedCorrection[] };

function toLine(row: MessageRow): TranscriptLine {
  const { id, text, clientId, inputMode, reasonLang, howToSay, task } = row;
  const line = { id, text, createdAt: row.createdAt.toISOString() };
  if (!clientId || !inputMode || !reasonLang) return { ...line, role: 'tutor' };

  const feedback = { corrections: row.corrections, checked: row.checked === true, howToSay };
  return { ...line, ...feedback, role: 'user', clientId, inputMode, reasonLang, task };
}

async function findLines(db: Database, where: SQL | undefined): Promise<PlacedLine[]> {
  const rows = await db
    .select({ ...getTableColumns(aiMessages), corrections: correctionsOfMessage })
    .from(aiMessages)
    .where(where)
    .orderBy(aiMessages.sessionId, aiMessages.turn, aiMessages.role);
  return rows.map((row) => ({ sessionId: row.sessionId, turn: row.turn, line: toLine(row) }));
}

export async function findTurns(
  db: Database,
  sessionId: string,
  { first, last }: { first: number; last: number }
): Promise<TranscriptLine[]> {
  const inRange = and(eq(aiMessages.sessionId, sessionId), between(aiMessages.turn, first, last));
  return (await findLines(db, inRange)).map(({ line }) => line);
}

export function findLinesOf(db: Database, userId: string): Promise<PlacedLine[]> {
  const own = db
    .select({ id: aiSessions.id })
    .from(aiSessions)
    .where(eq(aiSessions.userId, userId));
  return findLines(db, inArray(aiMessages.sessionId, own));
}

export async function findSentTurn(
  db: Database,
  sessionId: string,
  clientId: string
): Promise<SavedTurn | undefined> {
  const inSession = eq(aiMessages.sessionId, sessionId);
  const turn = db
    .select({ turn: aiMessages.turn })
    .from(aiMessages)
    .where(and(inSession, eq(aiMessages.clientId, clientId)));

  const [sent, reply] = await findLines(db, and(inSession, eq(aiMessages.turn, turn)));
  return toSavedTurn(sent, reply);
}

export async function findSentLine(
  db: Database,
  sessionId: string,
  clientId: string
): Promise<TranscriptLine | undefined> {
  const isSent = and(eq(aiMessages.sessionId, sessionId), eq(aiMessages.clientId, clientId));
  const [sent] = await findLines(db, isSent);
  return sent?.line;
}

/** The turns that hold these lines of a learner's, in no particular order. */
export async function findTurnsBegunBy(db: Database, lineIds: string[]): Promise<SavedTurn[]> {
  const { sessionId, turn } = aiMessages;
  const places = db
    .select({ sessionId, turn })
    .from(aiMessages)
    .where(inArray(aiMessages.id, lineIds));
  const lines = await findLines(db, sql`(${sessionId}, ${turn}) in ${places}`);
  return lines.flatMap((sent, index) => toSavedTurn(sent, lines[index + 1]) ?? []);
}

function toSavedTurn(sent?: PlacedLine, reply?: PlacedLine): SavedTurn | undefined {
  if (sent?.line.role !== 'user' || reply?.line.role !== 'tutor') return undefined;
  return { number: sent.turn, learnerLine: sent.line, tutorLine: reply.line };
}

export async function insertLines(db: Database, placed: PlacedLine[]): Promise<void> {
  const messages = placed.map(({ line, ...place }) => ({
    ...place,
    ...line,
    createdAt: new Date(line.createdAt),
  }));
  const cards = placed.flatMap(({ line }) => correctionRowsOf(line));

  await db.insert(aiMessages).values(messages);
  if (cards.length > 0) await db.insert(corrections).values(cards);
}

function correctionRowsOf(line: TranscriptLine) {
  if (line.role === 'tutor') return [];
  return line.corrections.map((card, position) => ({ ...card, position, messageId: line.id }));
}

export async function deleteTurn(db: Database, sessionId: string, turn: number): Promise<void> {
  await db
    .delete(aiMessages)
    .where(and(eq(aiMessages.sessionId, sessionId), eq(aiMessages.turn, turn)));
}

/** Gives how many were not dismissed before. */
export async function markDismissed(db: Database, correctionIds: string[]): Promise<number> {
  const marked = await db
    .update(corrections)
    .set({ dismissed: true })
    .where(and(inArray(corrections.id, correctionIds), eq(corrections.dismissed, false)))
    .returning({ id: corrections.id });
  return marked.length;
}
