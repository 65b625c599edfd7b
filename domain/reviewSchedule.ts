import { createEmptyCard, fsrs, Rating, State, type Card } from 'ts-fsrs';

const MASTERED_FROM_DAYS = 21;

// A card returns in days and never in minutes, so a sitting has an end.
const scheduler = fsrs({ enable_short_term: false });

/** What FSRS knows of a card that has been answered. */
export interface Memory {
  stability: number;
  difficulty: number;
  answeredAt: string;
}

function toCard(memory: Memory | null, now: Date): Card {
  const unseen = createEmptyCard(now);
  if (!memory) return unseen;

  const { answeredAt, ...strength } = memory;
  return { ...unseen, ...strength, state: State.Review, last_review: new Date(answeredAt) };
}

/** Shared with the app, which tells the learner when a card returns even while it is offline. */
export function scheduleAnswer(before: Memory | null, isRight: boolean, answeredAt: Date) {
  const rating = isRight ? Rating.Good : Rating.Again;
  const { card } = scheduler.next(toCard(before, answeredAt), answeredAt, rating);
  const { stability, difficulty } = card;
  // FSRS would let a well-known card wait for days after a miss.
  const days = isRight ? card.scheduled_days : 1;

  return {
    memory: { stability, difficulty, answeredAt: answeredAt.toISOString() },
    days,
    isMastered: days >= MASTERED_FROM_DAYS,
  };
}
