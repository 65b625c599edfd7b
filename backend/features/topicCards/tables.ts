import { integer, pgTable, uuid } from 'drizzle-orm/pg-core';

import { cefrLevel } from '@/backend/db/columns';

import { rooms } from '../rooms/tables';

export const roomDecks = pgTable('room_decks', {
  roomId: uuid()
    .primaryKey()
    .references(() => rooms.id, { onDelete: 'cascade' }),
  /** Settled when the first card is shown, so that nobody's card changes unless it is turned. */
  level: cefrLevel().notNull(),
  turns: integer().notNull().default(0),
});

export type RoomDeck = typeof roomDecks.$inferSelect;
