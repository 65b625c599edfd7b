export interface LinkConditions {
  delayMs: number;
  /** Each packet is up to this much earlier or later, as with Linux's netem. */
  jitterMs: number;
  lossShare: number;
  /** A relay or a device drops frames. TCP resends them, and all that follow must wait. */
  lostFrames: 'dropped' | 'resent';
}

/** When a frame that is sent now arrives, if it ever does. */
export type Link = (sentAtMs: number) => number | null;

export const POOR_LINK = { delayMs: 100, jitterMs: 30, lossShare: 0.01 };

/** TCP learns of a loss a round trip later, and waits a quarter more in case of reordering. */
const RESEND_ROUND_TRIPS = 1.25;

export const perfectLink: Link = (sentAtMs) => sentAtMs;

/** From 0 to 1, and the same for the same seed. */
export function seededRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}

export function simulateLink(conditions: LinkConditions, seed: number): Link {
  const { delayMs, jitterMs, lossShare, lostFrames } = conditions;
  const random = seededRandom(seed);
  let lastArrivalMs = 0;

  return (sentAtMs) => {
    const isLost = random() < lossShare;
    if (isLost && lostFrames === 'dropped') return null;
    const resendMs = isLost ? RESEND_ROUND_TRIPS * 2 * delayMs : 0;
    const travelMs = delayMs + (2 * random() - 1) * jitterMs;
    lastArrivalMs = Math.max(lastArrivalMs, sentAtMs + resendMs + travelMs);
    return lastArrivalMs;
  };
}

/** Holds all that is sent between the two times, then delivers it at once. */
export function stalledLink(fromMs: number, untilMs: number): Link {
  return (sentAtMs) => (sentAtMs >= fromMs ? Math.max(sentAtMs, untilMs) : sentAtMs);
}
