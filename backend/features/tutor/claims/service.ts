import { randomUUID } from 'node:crypto';

import { addMilliseconds } from 'date-fns/addMilliseconds';

import type { Sweep } from '@/backend/jobs';
import { defineTopic, fingerprint, type Platform } from '@/backend/platform';
import { MINUTE_MS, SECOND_MS } from '@/domain/durations';

import { deleteClaim, deleteExpiredClaims, extendClaim, takeClaim, type Claim } from './store';

/** How long a server that died keeps others waiting. */
const LEASE_MS = 15 * SECOND_MS;
const RENEW_EVERY_MS = 5 * SECOND_MS;

const claimReleased = defineTopic<null>('claim-released');

interface ClaimRequest {
  name: string;
  signal?: AbortSignal;
}

/**
 * Runs `work` while nobody else, on any server, runs work of the same name. Unlike a database lock
 * it holds no connection, so it may last as long as the model takes.
 */
export async function withClaim<Result>(
  platform: Platform,
  { name, signal }: ClaimRequest,
  work: () => Promise<Result>
): Promise<Result> {
  const { db, clock } = platform;
  const claim = { key: fingerprint(name), holderId: randomUUID() };
  if (!(await tryToClaim(platform, claim))) await waitToClaim(platform, claim, signal);

  const stopRenewing = clock.every(RENEW_EVERY_MS, () =>
    platform.inBackground(extendClaim(db, claim, addMilliseconds(clock.now(), LEASE_MS)))
  );
  try {
    return await work();
  } finally {
    stopRenewing();
    platform.inBackground(release(platform, claim));
  }
}

function tryToClaim({ db, clock }: Platform, claim: Claim): Promise<boolean> {
  const now = clock.now();
  return takeClaim(db, claim, { now, expiresAt: addMilliseconds(now, LEASE_MS) });
}

async function waitToClaim(platform: Platform, claim: Claim, signal?: AbortSignal): Promise<void> {
  let wake = () => {};
  const unsubscribe = await claimReleased.subscribe(platform, claim.key, () => wake());
  // A holder that died announces nothing.
  const stopPolling = platform.clock.every(SECOND_MS, () => wake());

  try {
    for (;;) {
      const woken = new Promise<void>((resolve) => (wake = resolve));
      signal?.throwIfAborted();
      if (await tryToClaim(platform, claim)) return;
      await woken;
    }
  } finally {
    stopPolling();
    unsubscribe();
  }
}

async function release(platform: Platform, claim: Claim): Promise<void> {
  await deleteClaim(platform.db, claim);
  claimReleased.publish(platform, claim.key, null);
}

export const forgetExpiredClaims: Sweep = {
  name: 'forget expired model claims',
  everyMs: 10 * MINUTE_MS,
  run: ({ db, clock }) => deleteExpiredClaims(db, clock.now()),
};
