import { and, eq, gte, inArray, isNull, not } from 'drizzle-orm';

import type { Database } from '@/backend/db/database';
import type { Chat } from '@/schemas/review';

import { profiles } from '../../accounts/tables';
import { findFriendship } from '../../friends';
import { directMessages } from '../../friends/tables';
import { roomMembers, roomMessages, rooms } from '../../rooms/tables';
import { blockedEitherWay } from '../../safety';
import type { FixRow } from '../tables';

type Correctable = Pick<FixRow, 'chatId' | 'receiverId' | 'lang' | 'original'>;

async function findInRoom(db: Database, readerId: string, roomId: string, seq: number) {
  const { senderId, text } = roomMessages;
  const readerWasThere = and(
    eq(roomMembers.roomId, rooms.id),
    eq(roomMembers.userId, readerId),
    isNull(roomMembers.leftAt),
    gte(roomMessages.revision, roomMembers.joinedRevision)
  );

  const [message] = await db
    .select({ chatId: rooms.id, receiverId: senderId, lang: rooms.lang, original: text })
    .from(roomMessages)
    .innerJoin(rooms, eq(rooms.id, roomMessages.roomId))
    .innerJoin(roomMembers, readerWasThere)
    .where(
      and(
        eq(rooms.id, roomId),
        eq(roomMessages.seq, seq),
        not(blockedEitherWay(readerId, senderId))
      )
    );
  return message;
}

async function findFromFriend(db: Database, readerId: string, friendId: string, seq: number) {
  const friendship = await findFriendship(db, readerId, friendId);
  if (friendship?.state !== 'accepted' || seq > friendship.lastSeq) return undefined;

  const { friendshipId, fromId, text } = directMessages;
  const [message] = await db
    .select({ chatId: friendshipId, receiverId: fromId, original: text })
    .from(directMessages)
    .where(and(eq(friendshipId, friendship.id), eq(directMessages.seq, seq)));
  return message && { ...message, lang: null };
}

/** Someone else's message that the reader was shown, in a chat where they may still write. */
export async function findCorrectable(
  db: Database,
  readerId: string,
  { chat, seq }: { chat: Chat; seq: number }
): Promise<Correctable | undefined> {
  const message =
    'roomId' in chat
      ? await findInRoom(db, readerId, chat.roomId, seq)
      : await findFromFriend(db, readerId, chat.userId, seq);
  return message?.receiverId === readerId ? undefined : message;
}

/** Also holds off their deletion until the transaction ends, so that erasure finds what it stores. */
export async function areAllActive(db: Database, learnerIds: string[]): Promise<boolean> {
  const active = await db
    .select({ id: profiles.id })
    .from(profiles)
    .where(and(inArray(profiles.id, learnerIds), eq(profiles.status, 'active')))
    .orderBy(profiles.id)
    .for('share');
  return active.length === learnerIds.length;
}
