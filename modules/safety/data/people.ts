import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/Toast';
import { useErrorText } from '@/hooks/useErrorText';
import { useNameOf } from '@/hooks/useNameOf';
import { BY_CURSOR } from '@/lib/api';
import type { Person } from '@/schemas/accounts';
import { queryClient, trpc } from '@/state/server';

export function useBlockedPeople() {
  return useInfiniteQuery(trpc.safety.blockedPeople.infiniteQueryOptions({}, BY_CURSOR));
}

export function useRecentPeople() {
  return useInfiniteQuery(trpc.safety.recentPeople.infiniteQueryOptions({}, BY_CURSOR));
}

/** A block changes every list that has people in it, whichever feature shows it. */
function confirm(message: string): void {
  showToast(message);
  void queryClient.invalidateQueries();
}

export function useBlock(person: Person) {
  const { t } = useTranslation('safety');
  const name = useNameOf()(person);
  const onSuccess = () => confirm(t('block.done', { name }));
  return useMutation(trpc.safety.block.mutationOptions({ onSuccess }));
}

export function useUnblock(person: Person) {
  const { t } = useTranslation('safety');
  const name = useNameOf()(person);
  const errorText = useErrorText();
  return useMutation(
    trpc.safety.unblock.mutationOptions({
      onSuccess: () => confirm(t('unblock.done', { name })),
      onError: (error) => showToast(errorText(error), 'danger'),
    })
  );
}

export function useReport() {
  const { t } = useTranslation('safety');
  const onSuccess = () => confirm(t('report.sent'));
  return useMutation(trpc.safety.report.mutationOptions({ onSuccess }));
}
