import { addMilliseconds } from 'date-fns/addMilliseconds';

import { MINUTE_MS, SECOND_MS } from '@/domain/durations';
import { CALL_REJOIN_MS, SECONDS_PER_TURN } from '@/schemas/voice';

import type { Meter } from './store';

export const LOW_CREDIT_SECONDS = 30;

// A phone sends no heartbeats from the background, so a paused call is kept for longer.
const PAUSED_CALL_KEPT_MS = 15 * MINUTE_MS;

/** To the nearest second, so that a heartbeat that is a little early or late still ticks once. */
export function meteredSeconds({ meteredMs }: Meter): number {
  return Math.round(meteredMs / SECOND_MS);
}

export function expiryOf(state: Meter['state'], now: Date): Date {
  return addMilliseconds(now, state === 'paused' ? PAUSED_CALL_KEPT_MS : CALL_REJOIN_MS);
}

/** The meter after a sign of life from its device. No time is counted without one. */
export function seenAt(meter: Meter, now: Date, state = meter.state): Meter {
  if (meter.state === 'paused' && state === 'paused') return meter;

  const elapsedMs = Math.max(0, now.getTime() - meter.meteredUntil.getTime());
  const meteredMs = meter.meteredMs + (meter.state === 'running' ? elapsedMs : 0);
  return { ...meter, state, meteredMs, meteredUntil: now, expiresAt: expiryOf(state, now) };
}

export function hasEarnedTurn(meter: Meter): boolean {
  return (meter.turns + 1) * SECONDS_PER_TURN <= meteredSeconds(meter);
}

/** A draft shows the learner nothing, but it is work for the model. */
export function hasEarnedDraft(meter: Meter): boolean {
  return meter.state === 'running' && meter.drafts < meteredSeconds(meter);
}
