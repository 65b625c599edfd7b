import type { DueCards, ReviewCard, ReviewResult } from '@/schemas/review';

function isAbout(card: ReviewCard, result: ReviewResult): boolean {
  if (result.kind === 'dismissal') return result.correctionId === card.correctionId;
  return result.cardId === card.id && result.round === card.round;
}

/** The server's last list, brought up to date with the time and the results that it has not seen. */
export function dueNow(list: DueCards, unsent: ReviewResult[], now: Date): DueCards {
  const isOpen = (card: ReviewCard) => !unsent.some((result) => isAbout(card, result));
  const hasFallenDue = (card: ReviewCard) => new Date(card.dueAt) <= now;
  const upcoming = list.upcoming.filter(isOpen);

  return {
    ...list,
    items: [...list.items.filter(isOpen), ...upcoming.filter(hasFallenDue)],
    upcoming: upcoming.filter((card) => !hasFallenDue(card)),
  };
}
