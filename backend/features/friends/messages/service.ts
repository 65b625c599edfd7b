import { Refusal, requireUnmuted, type Platform } from '@/backend/platform';
import { parseInput, tooFrequent } from '@/backend/platform/refusal';
import { notify } from '@/backend/realtime';
import type { Profile } from '@/schemas/accounts';
import {
  directTextSchema,
  type ChatPageQuery,
  type DirectMessage,
  type OutgoingMessage,
  type ReadReport,
} from '@/schemas/friends';
import type { Page } from '@/schemas/paging';

import { findFriendship } from '../friendships/store';
import { forgetReminder } from '../reminders/store';
import { appendMessage, msUntilWithinLimit } from './append';
import { findMessage, lastMessagesOf, markRead, toMessage } from './store';

const PAGE_SIZE = 40;

function announce(platform: Platform, sender: Profile, message: DirectMessage): void {
  notify(platform, message.toId, {
    type: 'dm.message',
    senderName: sender.displayName,
    ...message,
  });
}

/** The server that stored the message may have died before it told the friend. */
async function announceAgain(platform: Platform, sender: Profile, message: DirectMessage) {
  if (message.readAt) return;
  const friendship = await findFriendship(platform.db, sender.id, message.toId);
  if (friendship?.state === 'accepted') announce(platform, sender, message);
}

async function deliver(
  platform: Platform,
  sender: Profile,
  { toId, clientId, text }: OutgoingMessage
): Promise<DirectMessage> {
  const { db, clock } = platform;
  requireUnmuted(sender);
  const draft = {
    fromId: sender.id,
    toId,
    clientId,
    text: parseInput(directTextSchema, text),
    sentAt: clock.now(),
  };

  const row = await appendMessage(db, draft);
  if (!row) {
    const waitMs = await msUntilWithinLimit(db, draft);
    throw waitMs > 0
      ? tooFrequent(waitMs)
      : new Refusal('FORBIDDEN', 'friends:refusals.notFriends');
  }

  const message = toMessage(row);
  announce(platform, sender, message);
  return message;
}

export async function sendMessage(
  platform: Platform,
  sender: Profile,
  outgoing: OutgoingMessage
): Promise<void> {
  const message = await deliver(platform, sender, outgoing).catch(async (error: unknown) => {
    // A message that did arrive is confirmed again, whatever has changed since.
    const first = await findMessage(platform.db, {
      fromId: sender.id,
      clientId: outgoing.clientId,
    });
    if (!first) throw error;
    const stored = toMessage(first);
    await announceAgain(platform, sender, stored);
    return stored;
  });
  notify(platform, sender.id, { type: 'dm.sent', ...message });
}

export async function readMessages(
  platform: Platform,
  readerId: string,
  report: ReadReport
): Promise<void> {
  const now = platform.clock.now();
  const lastMarkedSeq = await markRead(platform.db, readerId, report, now);
  const reading = { readerId, senderId: report.userId, readAt: now.toISOString() };

  // Also when nothing was left to mark: the app repeats a report until it is confirmed.
  const upToSeq = report.upToSeq ?? lastMarkedSeq;
  if (upToSeq !== null) notify(platform, readerId, { type: 'dm.read', ...reading, upToSeq });
  if (lastMarkedSeq === null) return;

  notify(platform, reading.senderId, { type: 'dm.read', ...reading, upToSeq: lastMarkedSeq });
  await forgetReminder(platform.db, readerId);
}

export async function listMessages(
  { db }: Platform,
  learnerId: string,
  { userId, cursor }: ChatPageQuery
): Promise<Page<DirectMessage>> {
  const chat = await findFriendship(db, learnerId, userId);
  const beforeSeq = cursor ? Number(cursor) : undefined;
  const items = chat ? await lastMessagesOf(db, chat, PAGE_SIZE, beforeSeq) : [];

  const oldestSeq = items[0]?.seq ?? 1;
  return { items, nextCursor: oldestSeq > 1 ? String(oldestSeq) : null };
}
