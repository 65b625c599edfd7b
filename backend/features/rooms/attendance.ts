import { isDeepStrictEqual } from 'node:util';

import type { Platform } from '@/backend/platform';
import type { Connection } from '@/backend/realtime';
import type { JoinRequest } from '@/schemas/rooms';

import type { AudioRelay } from './relay';
import { viewOf, type RoomNews, type Roster } from './roster';
import { keptApartFrom } from './seats/seating';
import type { Welcome } from './seats/service';

interface AttendanceOptions {
  platform: Platform;
  relay: AudioRelay;
  connection: Connection;
  request: JoinRequest;
  welcome: Welcome;
  onDismissed: () => void;
}

async function wireSound(relay: AudioRelay, connection: Connection, roster: Roster): Promise<void> {
  const { room, entries, blocks } = roster;
  const own = entries.find((entry) => entry.connectionId === connection.id);
  if (!own || room.mode === 'text') return relay.unseat(connection);

  const unheard = keptApartFrom(blocks, connection.learner.id);
  const unheardSeats = entries
    .filter(({ person }) => unheard.includes(person.id))
    .map(({ seat }) => seat);
  await relay.seat(connection, { roomId: room.id, seat: own.seat, muted: own.muted, unheardSeats });
}

/** Welcomes a connection into its room, and gives the function that keeps it up with the news. */
export function attend(options: AttendanceOptions): (news: RoomNews) => void {
  const { platform, relay, connection, welcome, onDismissed } = options;
  const { roomId, clientId } = options.request;
  let { revision } = welcome.roster;
  let shown = viewOf(welcome.roster, connection.learner);

  function show(roster: Roster): void {
    const room = viewOf(roster, connection.learner);
    // An event that changes nothing would give away the moment of a block.
    if (isDeepStrictEqual(room, shown)) return;

    connection.send({ type: 'room.changed', roomId, room });
    if (room.hostId !== shown.hostId) {
      connection.send({ type: 'room.host', roomId, hostId: room.hostId });
    }
    shown = room;
  }

  function follow(roster: Roster): void {
    const dismissal = roster.dismissals.find(({ connectionId }) => connectionId === connection.id);
    if (dismissal) {
      onDismissed();
      connection.send({ type: 'room.left', roomId, reason: dismissal.reason });
    } else if (roster.revision > revision) {
      revision = roster.revision;
      platform.inBackground(wireSound(relay, connection, roster));
      show(roster);
    }
  }

  const { messages, elapsedMs } = welcome;
  platform.inBackground(wireSound(relay, connection, welcome.roster));
  connection.send({ type: 'room.joined', roomId, clientId, room: shown, messages, elapsedMs });

  return (news) => {
    if (news.revision < welcome.roster.revision) return;
    if (news.kind === 'roster') follow(news);
    else if (news.readerIds.includes(connection.learner.id)) {
      connection.send({ type: 'room.message', roomId, ...news.message });
    }
  };
}
