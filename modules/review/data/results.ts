import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { showToast } from '@/components/Toast';
import { SECOND_MS } from '@/domain/durations';
import { cancelAll } from '@/lib/cancelAll';
import { usePorts } from '@/lib/ports';
import { RESULTS_PER_CALL, resultSchema, type ReviewResult } from '@/schemas/review';
import { storedValue, useStoredValue } from '@/state/accountStorage';
import { onBackOnline } from '@/state/connectivity';
import { SEND_QUEUES } from '@/state/sendQueues';
import { api, queryClient, trpc } from '@/state/server';

import { rereadDue } from './rereadDue';

const RETRY_AFTER_MS = 30 * SECOND_MS;

export const unsentResults = storedValue(SEND_QUEUES.reviewResults, z.array(resultSchema), []);

/** Every result goes through the queue, so that being offline is no special case. */
export function useQueueResult(): (result: ReviewResult) => void {
  const { t } = useTranslation('review');
  return (result) => {
    unsentResults
      .set([...unsentResults.get(), result])
      .catch(() => showToast(t('notKept'), 'danger'));
  };
}

async function sendOldest(): Promise<void> {
  const results = unsentResults.get().slice(0, RESULTS_PER_CALL);
  await api.review.record.mutate({ results });
  if (results.some(({ kind }) => kind === 'dismissal')) {
    void queryClient.invalidateQueries(trpc.history.pathFilter());
  }

  // The queue hides the answered cards, so it lets go of them only once the list has.
  await rereadDue();
  await unsentResults.set(unsentResults.get().filter((result) => !results.includes(result)));
}

export function useResultDelivery(): void {
  const { clock } = usePorts();
  const hasUnsent = useStoredValue(unsentResults).length > 0;
  const { mutate, status, submittedAt } = useMutation({ mutationFn: sendOldest });

  useEffect(() => {
    if (!hasUnsent || status === 'pending') return;
    if (status !== 'error') return mutate();
    return cancelAll(onBackOnline(mutate), clock.after(RETRY_AFTER_MS, mutate));
  }, [hasUnsent, status, submittedAt, mutate, clock]);
}
