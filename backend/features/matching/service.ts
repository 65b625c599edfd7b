import { addMilliseconds } from 'date-fns/addMilliseconds';

import {
  defineTopic,
  holdLock,
  inTransaction,
  metrics,
  Refusal,
  requireUnmuted,
  spendAllowance,
  type Platform,
  type RateLimit,
} from '@/backend/platform';
import type { Connection } from '@/backend/realtime';
import { MINUTE_MS, SECOND_MS } from '@/domain/durations';
import { levelIn } from '@/domain/partnerLevel';
import type { Profile } from '@/schemas/accounts';
import {
  SEARCH_MS,
  type MatchRequest,
  type MatchServerEvent,
  type PartnerWishes,
} from '@/schemas/matching';

import { declineReservedSeats, openPairRoom } from '../rooms';
import { lanesToWaitIn } from './lanes';
import { lockPartnerFor, NEW_FACES_FIRST_MS } from './partners';
import {
  cancelRequestOfConnection,
  cancelRequestOfLearner,
  claimSecondLook,
  insertRequest,
  markMatched,
  roomFoundFor,
  takePlaces,
} from './store';
import type { RequestRow } from './tables';

const SEARCHES: RateLimit = { name: 'partner searches', max: 30, perMs: MINUTE_MS };

/** Reaches the one connection that asked, by its id, whichever server holds it. */
export const searchTopic = defineTopic<MatchServerEvent>('search');

export function announceOutcome(tx: Platform, ended: RequestRow[], event: MatchServerEvent): void {
  for (const { connectionId, state, createdAt } of ended) {
    const waitedSeconds = (tx.clock.now().getTime() - createdAt.getTime()) / SECOND_MS;
    searchTopic.publish(tx, connectionId, event);
    tx.afterCommit(() => metrics.matchWaitSeconds.observe({ outcome: state }, waitedSeconds));
  }
}

// Without it, two who ask at the same moment would each find the queue empty.
function holdQueue(tx: Platform, { lang, mode }: PartnerWishes): Promise<void> {
  return holdLock(tx, `queue:${lang}:${mode}`);
}

async function tryToPair(tx: Platform, seeker: RequestRow): Promise<boolean> {
  const partner = await lockPartnerFor(tx.db, seeker, tx.clock.now());
  if (!partner) return false;

  const { lang, mode } = seeker;
  const roomId = await openPairRoom(tx, {
    lang,
    mode,
    learnerIds: [partner.userId, seeker.userId],
  });
  const matched = await markMatched(tx.db, [partner.id, seeker.id], roomId);
  announceOutcome(tx, matched, { type: 'match.found', roomId });
  return true;
}

function describeSeeker(learner: Profile, wishes: PartnerWishes) {
  const { id: userId, interests } = learner;
  const level = levelIn(learner, wishes.lang);

  requireUnmuted(learner);
  if (!level) throw new Refusal('BAD_REQUEST', 'matching:refusals.unknownLanguage');
  if (wishes.sameInterests && interests.length === 0) {
    throw new Refusal('BAD_REQUEST', 'matching:refusals.noInterests');
  }
  return { userId, level, interests };
}

function endEarlierSearch(platform: Platform, connection: Connection): Promise<void> {
  return inTransaction(platform, async (tx) => {
    const [earlier] = await cancelRequestOfLearner(tx.db, connection.learner.id);
    if (earlier && earlier.connectionId !== connection.id) {
      searchTopic.publish(tx, earlier.connectionId, { type: 'match.replaced' });
    }
  });
}

type NewRequest = MatchRequest & ReturnType<typeof describeSeeker> & { connectionId: string };

async function enterQueue(tx: Platform, request: NewRequest): Promise<void> {
  await holdQueue(tx, request);
  const now = tx.clock.now();
  const seeker = await insertRequest(tx.db, {
    ...request,
    createdAt: now,
    seenAt: now,
    secondLookAt: addMilliseconds(now, NEW_FACES_FIRST_MS),
    expiresAt: addMilliseconds(now, SEARCH_MS),
  });
  if (!seeker) throw new Refusal('CONFLICT', 'matching:refusals.searchingElsewhere');
  if (await tryToPair(tx, seeker)) return;

  await takePlaces(tx.db, seeker.ticket, lanesToWaitIn(seeker));
  searchTopic.publish(tx, seeker.connectionId, { type: 'match.waiting' });
}

export async function requestMatch(
  platform: Platform,
  connection: Connection,
  request: MatchRequest
): Promise<void> {
  const seeker = describeSeeker(connection.learner, request);
  await spendAllowance(platform, SEARCHES, seeker.userId);
  await endEarlierSearch(platform, connection);

  const roomId =
    request.clientId && (await roomFoundFor(platform.db, seeker.userId, request.clientId));
  if (roomId) return searchTopic.publish(platform, connection.id, { type: 'match.found', roomId });

  await declineReservedSeats(platform, seeker.userId);
  await inTransaction(platform, (tx) =>
    enterQueue(tx, { ...request, ...seeker, connectionId: connection.id })
  );
}

export async function leaveQueue(platform: Platform, connection: Connection): Promise<void> {
  await inTransaction(platform, (tx) => cancelRequestOfConnection(tx.db, connection.id));
}

export async function cancelSearch(platform: Platform, connection: Connection): Promise<void> {
  await leaveQueue(platform, connection);
  // The match may have come first, with the word of it still on its way.
  await declineReservedSeats(platform, connection.learner.id);
}

export function takeSecondLook(platform: Platform, seeker: RequestRow): Promise<void> {
  return inTransaction(platform, async (tx) => {
    await holdQueue(tx, seeker);
    if (await claimSecondLook(tx.db, seeker.id)) await tryToPair(tx, seeker);
  });
}
