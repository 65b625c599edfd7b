import { addMilliseconds } from 'date-fns/addMilliseconds';

import type { Sweep } from '@/backend/jobs';
import {
  inTransaction,
  notFound,
  Refusal,
  requireUnmuted,
  spendAllowance,
  type Platform,
  type RateLimit,
} from '@/backend/platform';
import { notify } from '@/backend/realtime';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/durations';
import { tidyLine } from '@/domain/text';
import type { Profile } from '@/schemas/accounts';
import type { Chat, FixChoice, PartnerFix, Suggestion } from '@/schemas/review';

import { requireCourse } from '../../accounts';
import { findFriendship } from '../../friends';
import { addMistakes } from '../cards/service';
import { areAllActive, findCorrectable } from './messages';
import * as store from './store';

const FIXES: RateLimit = { name: 'partner fixes', max: 10, perMs: MINUTE_MS };
const ROOM_FIX_KEPT_MS = 30 * DAY_MS;

/** The first fix of a message stands, so sending it again changes nothing. */
export async function suggestFix(
  platform: Platform,
  author: Profile,
  suggestion: Suggestion
): Promise<void> {
  const { chat, ...fix } = suggestion;
  requireUnmuted(author);

  await inTransaction(platform, async (tx) => {
    const message = await findCorrectable(tx.db, author.id, suggestion);
    if (!message || !(await areAllActive(tx.db, [author.id, message.receiverId]))) {
      throw new Refusal('NOT_FOUND', 'review:refusals.notCorrectable');
    }
    if (tidyLine(fix.corrected) === tidyLine(message.original)) {
      throw new Refusal('BAD_REQUEST', 'review:refusals.unchanged');
    }
    await spendAllowance(tx, FIXES, author.id);

    const createdAt = tx.clock.now();
    const expiresAt = 'roomId' in chat ? addMilliseconds(createdAt, ROOM_FIX_KEPT_MS) : null;
    const row = { ...message, ...fix, authorId: author.id, createdAt, expiresAt };
    if (await store.insertFix(tx.db, row)) announce(tx, author, message.receiverId);
    else if (!(await store.isStored(tx.db, row))) {
      throw new Refusal('CONFLICT', 'review:refusals.alreadyFixed');
    }
  });
}

function announce(tx: Platform, author: Profile, receiverId: string): void {
  notify(tx, receiverId, { type: 'review.fixOffered', authorName: author.displayName });
  notify(tx, author.id, { type: 'review.changed' });
}

/** A fix is shown to its author and its receiver, and to nobody else in a room. */
export async function listFixes(
  { db }: Platform,
  viewerId: string,
  chat: Chat
): Promise<PartnerFix[]> {
  if ('roomId' in chat) return store.findFixesIn(db, viewerId, chat.roomId);

  const friendship = await findFriendship(db, viewerId, chat.userId);
  return friendship ? store.findFixesIn(db, viewerId, friendship.id) : [];
}

export function addFix(platform: Platform, learner: Profile, choice: FixChoice): Promise<void> {
  return inTransaction(platform, async (tx) => {
    const fix = await store.lockFix(tx.db, learner.id, choice.id);
    if (!fix) throw notFound();
    if (fix.state === 'added') return;

    const { id: fixId, original, corrected } = fix;
    const lang = fix.lang ?? requireCourse(learner, choice.lang ?? learner.activeLang).lang;
    await store.markAdded(tx.db, fixId);
    await addMistakes(tx, learner, lang, [{ fixId, original, corrected }]);
    notify(tx, learner.id, { type: 'review.changed' });
  });
}

export const forgetExpiredFixes: Sweep = {
  name: 'forget fixes from old rooms',
  everyMs: HOUR_MS,
  run: ({ db, clock }) => store.deleteExpiredFixes(db, clock.now()),
};
