import { SECOND_MS } from '@/domain/durations';
import { sumOf } from '@/domain/sumOf';
import type { Balance } from '@/schemas/billing';

import type { Grant } from '../tables';

// Each rule takes the learner's grants in order of expiry, soonest first.

interface SecondsTaken {
  grantId: string;
  voiceSeconds: number;
}

function isValidAt(grant: Grant, now: Date): boolean {
  return grant.validFrom <= now && now < grant.expiresAt;
}

export function balanceAt(grants: Grant[], now: Date): Balance {
  const valid = grants.filter((grant) => isValidAt(grant, now));
  return {
    voiceSeconds: sumOf(valid, (grant) => grant.voiceSeconds - grant.usedSeconds),
    messages: sumOf(valid, (grant) => grant.messages - grant.usedMessages),
  };
}

export function grantForMessage(grants: Grant[], now: Date): Grant | undefined {
  return grants.find((grant) => isValidAt(grant, now) && grant.usedMessages < grant.messages);
}

/** Shares out a stretch of talk. No grant pays for a second that began after it expired. */
export function shareOutSeconds(
  grants: Grant[],
  talk: { from: Date; seconds: number },
  now: Date
): SecondsTaken[] {
  const shares: SecondsTaken[] = [];
  let paidSeconds = 0;

  for (const grant of grants) {
    const paidUntilMs = talk.from.getTime() + paidSeconds * SECOND_MS;
    if (grant.validFrom.getTime() > Math.max(paidUntilMs, now.getTime())) continue;

    const voiceSeconds = Math.min(
      talk.seconds - paidSeconds,
      grant.voiceSeconds - grant.usedSeconds,
      Math.ceil((grant.expiresAt.getTime() - paidUntilMs) / SECOND_MS)
    );
    if (voiceSeconds <= 0) continue;

    shares.push({ grantId: grant.id, voiceSeconds });
    paidSeconds += voiceSeconds;
  }
  return shares;
}

/** Less than the balance when a grant would expire before the call had used it up. */
export function longestCallSeconds(grants: Grant[], now: Date): number {
  const shares = shareOutSeconds(grants, { from: now, seconds: Infinity }, now);
  return sumOf(shares, (share) => share.voiceSeconds);
}
