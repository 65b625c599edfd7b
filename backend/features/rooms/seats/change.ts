import { isDeepStrictEqual } from 'node:util';

import { inTransaction, type Platform } from '@/backend/platform';

import { findProfiles } from '../../accounts';
import { addToTallies, recordPractice } from '../../progress';
import { recordMeetings } from '../../safety';
import { roomTopic, rosterAfter, type Roster } from '../roster';
import type { Stay } from '../tables';
import { endedSpell, withCompany } from './company';
import { withConsequences } from './consequences';
import { seated, type Seating } from './seating';
import { lockSeating, saveRoom, saveStays } from './store';

export type Change = (seating: Seating, now: Date) => Seating;

const userIdsOf = (stays: Stay[]) => stays.map((stay) => stay.userId);

async function save({ db }: Platform, before: Seating, after: Seating, now: Date): Promise<void> {
  const earlier = (stay: Stay) => before.stays.find(({ id }) => id === stay.id);
  const changed = after.stays.filter((stay) => !isDeepStrictEqual(stay, earlier(stay)));
  const passing = changed.filter((stay) => stay.leftAt !== null || !earlier(stay));
  const gathering = {
    roomId: after.room.id,
    passingIds: userIdsOf(passing),
    everyoneIds: userIdsOf(after.stays),
  };

  await saveRoom(db, after.room);
  await saveStays(db, changed);
  await recordMeetings(db, gathering, now);
}

/** Adds the spells of company that a change has ended to each learner's progress. */
async function creditCompany(tx: Platform, before: Seating, after: Seating, now: Date) {
  const tally = after.room.type === 'group' ? { rooms: 1 } : { partners: 1 };
  const credited = new Set<Stay>();

  // In id order, as progress locks a row for each learner.
  for (const stay of after.stays.toSorted((a, b) => a.userId.localeCompare(b.userId))) {
    const spell = endedSpell(before, stay, now);
    if (!spell) continue;
    await recordPractice(tx, { ...spell, partner: 'people' });
    if (!stay.hadCompany) await addToTallies(tx, stay.userId, tally);
    credited.add(stay);
  }

  const stays = after.stays.map((stay) =>
    credited.has(stay) ? { ...stay, hadCompany: true } : stay
  );
  return { ...after, stays };
}

/** Makes a change to a locked room, with all that follows from it, and tells the members. */
export async function applyChange(tx: Platform, before: Seating, change: Change): Promise<Roster> {
  const now = tx.clock.now();
  const next = { ...before, room: { ...before.room, revision: before.room.revision + 1 } };
  const settled = withConsequences(change(next, now), now);
  const after = await creditCompany(tx, before, withCompany(settled, now), now);
  await save(tx, before, after, now);

  const roster = rosterAfter(before, after, await findProfiles(tx.db, userIdsOf(seated(after))));
  roomTopic.publish(tx, after.room.id, roster);
  return roster;
}

/** With no `change`, it brings the room up to date with its deadlines, blocks and profiles. */
export function changeRoom(
  platform: Platform,
  roomId: string,
  change: Change = (seating) => seating
): Promise<void> {
  return inTransaction(platform, async (tx) => {
    const seating = await lockSeating(tx.db, roomId);
    if (seating && seating.room.state !== 'closed') await applyChange(tx, seating, change);
  });
}
