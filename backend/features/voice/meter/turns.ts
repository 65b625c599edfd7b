import { Refusal, type Platform } from '@/backend/platform';
import type { Connection } from '@/backend/realtime';

import { expiryOf, hasEarnedDraft, hasEarnedTurn, seenAt } from './rules';
import { changeMeter } from './service';

export function noCall(): Refusal {
  return new Refusal('CONFLICT', 'voice:refusals.noCall');
}

function tooSoon(): Refusal {
  return new Refusal('TOO_MANY_REQUESTS', 'voice:refusals.tooSoon');
}

/** Refuses a turn that the meter has not paid for. Otherwise the meter stands until Wren answers. */
export async function claimTurn(platform: Platform, connection: Connection): Promise<void> {
  const claimed = await changeMeter(platform, connection, (before, now) => {
    if (before.state === 'paused') throw new Refusal('CONFLICT', 'voice:refusals.paused');
    const meter = seenAt(before, now, 'waiting');
    if (!hasEarnedTurn(meter)) throw tooSoon();
    return { ...meter, turns: meter.turns + 1 };
  });
  if (!claimed) throw noCall();
}

export async function claimDraft(platform: Platform, connection: Connection): Promise<void> {
  const claimed = await changeMeter(platform, connection, (before, now) => {
    const meter = seenAt(before, now);
    if (!hasEarnedDraft(meter)) throw tooSoon();
    return { ...meter, drafts: meter.drafts + 1 };
  });
  if (!claimed) throw noCall();
}

/** Wren speaks, so the wait is over. */
export function endWait(platform: Platform, connection: Connection) {
  return changeMeter(platform, connection, (meter, now) =>
    meter.state === 'waiting' ? { ...meter, state: 'running', meteredUntil: now } : meter
  );
}

/** Pauses after a model error. The turn is given back, so that Retry costs nothing. */
export function refundTurn(platform: Platform, connection: Connection) {
  return changeMeter(platform, connection, (meter, now) => ({
    ...meter,
    state: 'paused',
    turns: meter.turns - 1,
    expiresAt: expiryOf('paused', now),
  }));
}
