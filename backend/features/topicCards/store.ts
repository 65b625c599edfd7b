import { and, eq, isNull, sql } from 'drizzle-orm';

import type { Database } from '@/backend/db/database';
import { onlyRow } from '@/backend/db/rows';
import type { Level } from '@/domain/levels';
import type { CardTurn } from '@/schemas/topicCards';

import { profiles } from '../accounts/tables';
import { roomMembers, rooms } from '../rooms/tables';
import { roomDecks, type RoomDeck } from './tables';

export function findMembers(db: Database, roomId: string) {
  const { id, spokenLangs, learning } = profiles;
  const room = { lang: rooms.lang, level: rooms.level };
  return db
    .select({ id, spokenLangs, learning, room })
    .from(roomMembers)
    .innerJoin(rooms, eq(rooms.id, roomMembers.roomId))
    .innerJoin(profiles, eq(id, roomMembers.userId))
    .where(and(eq(rooms.id, roomId), isNull(roomMembers.leftAt)))
    .orderBy(roomMembers.seat);
}

/** The room's deck, which is opened at `level` if it has none yet. */
export function openDeck(db: Database, roomId: string, level: Level): Promise<RoomDeck> {
  return db
    .insert(roomDecks)
    .values({ roomId, level })
    .onConflictDoUpdate({ target: roomDecks.roomId, set: { roomId } })
    .returning()
    .then(onlyRow);
}

/** Gives false if that card has been turned already. */
export async function turnDeck(db: Database, { roomId, number }: CardTurn): Promise<boolean> {
  const { rowCount } = await db
    .update(roomDecks)
    .set({ turns: sql`${roomDecks.turns} + 1` })
    .where(and(eq(roomDecks.roomId, roomId), eq(roomDecks.turns, number)));
  return rowCount === 1;
}
