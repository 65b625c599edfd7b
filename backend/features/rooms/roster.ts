import { defineTopic } from '@/backend/platform';
import { levelIn } from '@/domain/partnerLevel';
import type { Profile } from '@/schemas/accounts';
import type { LeavingReason, Room, RoomMember, RoomMessage, RoomView } from '@/schemas/rooms';

import { asPerson } from '../accounts';
import type { Block } from '../safety';
import { seated, type Seating } from './seats/seating';
import type { RoomRow } from './tables';

interface RosterEntry extends Omit<RoomMember, 'sharedInterests' | 'isBlocked'> {
  interests: string[];
  connectionId: string | null;
}

/** A room as the servers tell it to each other. Members are only ever sent their `viewOf` it. */
export interface Roster {
  kind: 'roster';
  revision: number;
  room: Room;
  entries: RosterEntry[];
  blocks: Block[];
  /** The connections that lost their seats in this revision. The first entry for each counts. */
  dismissals: { connectionId: string | null; reason: LeavingReason }[];
}

interface Posting {
  kind: 'message';
  revision: number;
  message: RoomMessage;
  readerIds: string[];
}

export type RoomNews = Roster | Posting;

export const roomTopic = defineTopic<RoomNews>('room');

export function toRoom(row: RoomRow): Room {
  const { id, type, mode, lang, topic, level, hostId, maxParticipants, state } = row;
  const createdAt = row.createdAt.toISOString();
  return { id, type, mode, lang, topic, level, hostId, maxParticipants, state, createdAt };
}

function dismissalsBetween(before: Seating, after: Seating): Roster['dismissals'] {
  const stillSeated = seated(after).map((stay) => stay.connectionId);
  const dismissed = [...after.stays, ...before.stays].filter(
    (stay) => !stillSeated.includes(stay.connectionId)
  );
  return dismissed.map(({ connectionId, leftReason }) => ({
    connectionId,
    reason: leftReason ?? 'elsewhere',
  }));
}

export function rosterAfter(before: Seating, after: Seating, profiles: Profile[]): Roster {
  const entries = seated(after).flatMap(({ userId, seat, takenRevision, muted, connectionId }) => {
    const profile = profiles.find(({ id }) => id === userId);
    if (!profile) return [];
    return {
      person: asPerson(profile),
      level: levelIn(profile, after.room.lang) ?? null,
      interests: profile.interests,
      seat,
      stream: takenRevision ?? 0,
      muted: muted || profile.isMuted,
      isConnected: connectionId !== null,
      connectionId,
    };
  });

  return {
    kind: 'roster',
    revision: after.room.revision,
    room: toRoom(after.room),
    entries,
    blocks: after.blocks,
    dismissals: dismissalsBetween(before, after),
  };
}

export function viewOf({ room, entries, blocks }: Roster, viewer: Profile): RoomView {
  const ownBlocks = blocks.filter(({ blockerId }) => blockerId === viewer.id);
  const members = entries.map(({ person, level, interests, seat, stream, muted, isConnected }) => ({
    person,
    level,
    sharedInterests: interests.filter((interest) => viewer.interests.includes(interest)),
    seat,
    stream,
    muted,
    isConnected,
    isBlocked: ownBlocks.some(({ blockedId }) => blockedId === person.id),
  }));
  return { ...room, members };
}
