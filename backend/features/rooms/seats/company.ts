import { SECOND_MS } from '@/domain/durations';

import type { Stay } from '../tables';
import { seated, type Seating } from './seating';

/** A stretch of time that a learner spent with someone else in the room. */
interface Spell {
  learnerId: string;
  seconds: number;
  endedAt: Date;
}

/** Marks who has company from now on. A seat that is only being held is none. */
export function withCompany(seating: Seating, now: Date): Seating {
  const connected = seated(seating).filter((stay) => stay.connectionId !== null);
  const stays = seating.stays.map((stay) =>
    connected.length > 1 && connected.includes(stay)
      ? { ...stay, inCompanySince: stay.inCompanySince ?? now }
      : { ...stay, inCompanySince: null }
  );
  return { ...seating, stays };
}

function lastPresentMs({ heldUntil, seenAt }: Stay, now: Date): number {
  return (heldUntil ? seenAt : now).getTime();
}

/** The spell that a change has ended for `stay`, if it has. */
export function endedSpell(before: Seating, stay: Stay, now: Date): Spell | undefined {
  const earlier = before.stays.find(({ id }) => id === stay.id);
  if (!earlier?.inCompanySince || stay.inCompanySince) return undefined;

  const companions = before.stays.filter((other) => other !== earlier && other.inCompanySince);
  const accompaniedUntilMs = Math.max(...companions.map((other) => lastPresentMs(other, now)));
  const endedAtMs = Math.min(lastPresentMs(earlier, now), accompaniedUntilMs);
  const seconds = Math.round((endedAtMs - earlier.inCompanySince.getTime()) / SECOND_MS);

  return seconds > 0
    ? { learnerId: stay.userId, seconds, endedAt: new Date(endedAtMs) }
    : undefined;
}
