import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { instant, langCode } from '@/backend/db/columns';

import { learnerRef } from '../accounts/tables';
import { roomMode } from '../rooms/tables';

export const ONCE_PER_CLIENT_ID = 'one_message_a_client_id';

/** `blocked` is a request that a block has stopped. A friendship that a block stops is `ended`. */
export const friendshipState = pgEnum('friendship_state', [
  'pending',
  'accepted',
  'declined',
  'blocked',
  'ended',
]);

/** One row for two people, for good: it also numbers their messages. */
export const friendships = pgTable(
  'friendships',
  {
    id: uuid().primaryKey().defaultRandom(),
    requesterId: learnerRef().notNull(),
    addresseeId: learnerRef().notNull(),
    state: friendshipState().notNull(),
    wasEverAccepted: boolean().notNull().default(false),
    /** The last message, or the last change of state. */
    activeAt: instant().notNull(),
    lastSeq: integer().notNull().default(0),
    /** The request has waited long enough for a mail, and has been considered for one. */
    isOverdue: boolean().notNull().default(false),
  },
  ({ id, requesterId, addresseeId, state, activeAt, isOverdue }) => [
    uniqueIndex('one_friendship_a_pair').on(
      sql`least(${requesterId}, ${addresseeId})`,
      sql`greatest(${requesterId}, ${addresseeId})`
    ),
    index().on(requesterId, state, activeAt, id),
    index().on(addresseeId, state, activeAt, id),
    index('requests_not_overdue')
      .on(activeAt)
      .where(sql`${state} = 'pending' and not ${isOverdue}`),
    check('befriends_someone_else', sql`${requesterId} <> ${addresseeId}`),
  ]
);

export const directMessages = pgTable(
  'direct_messages',
  {
    id: uuid().notNull().defaultRandom(),
    friendshipId: uuid()
      .notNull()
      .references(() => friendships.id),
    seq: integer().notNull(),
    fromId: uuid().notNull(),
    toId: uuid().notNull(),
    clientId: text().notNull(),
    text: text().notNull(),
    sentAt: instant().notNull(),
    readAt: instant(),
    isOverdue: boolean().notNull().default(false),
  },
  ({ friendshipId, seq, fromId, toId, clientId, sentAt, readAt, isOverdue }) => [
    primaryKey({ columns: [friendshipId, seq] }),
    uniqueIndex(ONCE_PER_CLIENT_ID).on(clientId, fromId),
    index().on(fromId, sentAt),
    index('messages_unread')
      .on(toId, fromId)
      .where(sql`${readAt} is null`),
    index('messages_not_overdue')
      .on(sentAt)
      .where(sql`${readAt} is null and not ${isOverdue}`),
  ]
);

/** A learner has one invitation out at a time. */
export const invitations = pgTable(
  'invitations',
  {
    id: uuid().primaryKey().defaultRandom(),
    fromId: learnerRef().notNull().unique(),
    toId: learnerRef().notNull(),
    lang: langCode().notNull(),
    mode: roomMode().notNull(),
    roomId: uuid(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.toId), index().on(table.expiresAt)]
);

/** Those who have been mailed, and have read or answered nothing since. */
export const remindedLearners = pgTable('reminded_learners', { userId: learnerRef().primaryKey() });

export const presenceServers = pgTable('presence_servers', {
  id: uuid().primaryKey(),
  seenAt: instant().notNull(),
});

/** A learner has a socket on this server. It counts only while the server is seen to be alive. */
export const presences = pgTable(
  'presences',
  {
    userId: uuid().notNull(),
    serverId: uuid()
      .notNull()
      .references(() => presenceServers.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.userId, table.serverId] }), index().on(table.serverId)]
);

export type Friendship = typeof friendships.$inferSelect;
export type MessageRow = typeof directMessages.$inferSelect;
export type InvitationRow = typeof invitations.$inferSelect;
