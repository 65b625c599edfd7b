import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { Loadable } from '@/components/QueryView';
import { usePorts } from '@/lib/ports';
import type { DueCards } from '@/schemas/review';
import { useStoredValue } from '@/state/accountStorage';
import { trpc } from '@/state/server';

import { dueNow } from '../logic/due';
import { unsentResults } from './results';

export function useDueCards(): Loadable<DueCards> {
  const { clock } = usePorts();
  const unsent = useStoredValue(unsentResults);
  // Subscribing again on return to a screen fetches the list afresh.
  const { data, error, refetch } = useQuery({
    ...trpc.review.due.queryOptions(),
    subscribed: useIsFocused(),
  });
  return { data: data && dueNow(data, unsent, clock.now()), error, refetch };
}
