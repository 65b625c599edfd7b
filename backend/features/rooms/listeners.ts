import { measuring, metrics, type Platform } from '@/backend/platform';

import { accessEnded, erasingAccount, exportingAccount, personChanged } from '../accounts';
import { blockAdded, blockLifted, findingContacts, gatheringEvidence, type Block } from '../safety';
import { deleteMessagesWrittenBy, lastMessagesBetween, messagesWrittenBy } from './chat/store';
import {
  countLiveRooms,
  deleteTracesOf,
  listedRoomsHostedBy,
  roomsVisitedBy,
} from './directory/store';
import { changeRoom } from './seats/change';
import { giveUpSeats } from './seats/service';
import { seatsOf } from './seats/store';

async function refreshRoomsOf(tx: Platform, learnerIds: string[]): Promise<void> {
  const stays = await seatsOf(tx.db, learnerIds);
  for (const roomId of new Set(stays.map((stay) => stay.roomId))) await changeRoom(tx, roomId);
}

// The rooms of either, since one of them may be joining the other's at this moment.
function refreshRoomsOfBoth(tx: Platform, { blockerId, blockedId }: Block): Promise<void> {
  return refreshRoomsOf(tx, [blockerId, blockedId]);
}

export const roomListeners = [
  blockAdded.listen(refreshRoomsOfBoth),
  blockLifted.listen(refreshRoomsOfBoth),
  personChanged.listen((tx, { id }) => refreshRoomsOf(tx, [id])),

  findingContacts.listen(({ db }, { targetId }) => listedRoomsHostedBy(db, targetId)),

  gatheringEvidence.listen(({ db }, { reporterId, targetId, limit }) =>
    lastMessagesBetween(db, reporterId, targetId, limit)
  ),

  accessEnded.listen((tx, { learnerId }) => giveUpSeats(tx, learnerId, { reason: 'left' })),

  exportingAccount.listen(async ({ db }, { learnerId }) => ({
    roomsVisited: await roomsVisitedBy(db, learnerId),
    roomMessages: await messagesWrittenBy(db, learnerId),
  })),

  erasingAccount.listen(async (tx, { learnerId }) => {
    // A join that was under way when access ended may have taken a seat since.
    await giveUpSeats(tx, learnerId, { reason: 'left' });
    await deleteTracesOf(tx.db, learnerId);
    await deleteMessagesWrittenBy(tx.db, learnerId);
  }),

  measuring.listen(async ({ db }) => metrics.liveRooms.set(await countLiveRooms(db))),
];
