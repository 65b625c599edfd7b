import { subMilliseconds } from 'date-fns/subMilliseconds';
import { and, eq, lte, ne, not, or, sql, type SQL } from 'drizzle-orm';

import type { Database } from '@/backend/db/database';
import { DAY_MS, SECOND_MS } from '@/domain/durations';

import { blockedEitherWay, metSince, reportedEitherWay } from '../safety';
import { lanesToLookIn } from './lanes';
import { isOnOffer } from './store';
import { matchPlaces, matchRequests, type RequestRow } from './tables';

/** Two who met in the last day are paired only when both have waited this long for someone else. */
export const NEW_FACES_FIRST_MS = 5 * SECOND_MS;

type Partner = Pick<RequestRow, 'id' | 'userId'>;

function mayMeet({ userId, createdAt }: RequestRow, now: Date): SQL | undefined {
  const waitedSince = subMilliseconds(now, NEW_FACES_FIRST_MS);
  const isNewFace = not(metSince(userId, matchRequests.userId, subMilliseconds(now, DAY_MS)));
  const bothHaveWaited =
    createdAt <= waitedSince ? lte(matchRequests.createdAt, waitedSince) : undefined;

  return and(
    isOnOffer(now),
    ne(matchRequests.userId, userId),
    not(blockedEitherWay(userId, matchRequests.userId)),
    not(reportedEitherWay(userId, matchRequests.userId)),
    or(isNewFace, bothHaveWaited)
  );
}

/** Finds the suitable learner who has waited longest, and keeps them from cancelling meanwhile. */
export async function lockPartnerFor(
  db: Database,
  seeker: RequestRow,
  now: Date
): Promise<Partner | undefined> {
  const { rows } = await db.execute<Partner>(sql`
    select front.id, front."userId"
    from unnest(${sql.param(lanesToLookIn(seeker))}::text[]) as sought (lane)
    cross join lateral (
      select request.*, ${matchPlaces.ticket}
      from ${matchPlaces}
      cross join lateral (
        select ${matchRequests.id}, ${matchRequests.userId} as "userId"
        from ${matchRequests}
        where ${eq(matchRequests.ticket, matchPlaces.ticket)} and ${mayMeet(seeker, now)}
        for no key update
      ) as request
      where ${matchPlaces.lane} = sought.lane
      order by ${matchPlaces.ticket}
      limit 1
    ) as front
    order by front.ticket
    limit 1
  `);
  return rows[0];
}
