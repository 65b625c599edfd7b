import { max } from 'date-fns/max';
import { useEffect, useEffectEvent, useState } from 'react';

import { usePorts } from '@/lib/ports';
import type { ReviewCard } from '@/schemas/review';

import { useQueueResult } from './results';

export type Verdict = { kind: 'right' | 'revealed' } | { kind: 'different'; answer: string };

export interface Attempt {
  card: ReviewCard;
  verdict: Verdict;
  answeredAt: Date;
}

type Sitting =
  | { status: 'asking'; card: ReviewCard; judge: (verdict: Verdict) => void }
  | { status: 'showing'; attempt: Attempt; countAsRight: () => void; next: () => void }
  | { status: 'resting' };

/** Goes through the due cards. A card leaves them when its result is queued. */
export function useSitting(due: ReviewCard[]): Sitting & { done: number; total: number } {
  const { clock } = usePorts();
  const queueResult = useQueueResult();
  const [done, setDone] = useState(0);
  const [attempt, setAttempt] = useState<Attempt | null>(null);

  function record({ card, verdict, answeredAt }: Attempt): void {
    queueResult({
      kind: 'answer',
      cardId: card.id,
      round: card.round,
      isRight: verdict.kind === 'right',
      answeredAt: answeredAt.toISOString(),
    });
  }

  function judge(card: ReviewCard, verdict: Verdict): void {
    const judged = { card, verdict, answeredAt: max([clock.now(), card.dueAt]) };
    setAttempt(judged);
    if (verdict.kind === 'right') record(judged);
  }

  // A miss waits until its card is left, because the learner may yet count it as right.
  function recordMiss(): void {
    if (attempt && attempt.verdict.kind !== 'right') record(attempt);
  }

  const leaveScreen = useEffectEvent(recordMiss);
  useEffect(() => () => leaveScreen(), []);

  function next(): void {
    recordMiss();
    setAttempt(null);
    setDone(done + 1);
  }

  if (attempt) {
    const others = due.filter(({ id }) => id !== attempt.card.id);
    const countAsRight = () => judge(attempt.card, { kind: 'right' });
    return {
      status: 'showing',
      attempt,
      countAsRight,
      next,
      done,
      total: done + 1 + others.length,
    };
  }

  const [card] = due;
  const counts = { done, total: done + due.length };
  if (!card) return { status: 'resting', ...counts };
  return { status: 'asking', card, judge: (verdict) => judge(card, verdict), ...counts };
}
