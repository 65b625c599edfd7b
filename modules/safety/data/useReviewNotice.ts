import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/Toast';
import { useServerEvent } from '@/hooks/useRealtime';
import { queryClient, trpc } from '@/state/server';

function askAgain(): Promise<void> {
  return queryClient.invalidateQueries(trpc.safety.hasReviewNotice.queryFilter());
}

/** Tells a reporter that a moderator has decided: at once, or when the app is next opened. */
export function useReviewNotice(): void {
  const { t } = useTranslation('safety');
  const { data: hasNotice } = useQuery(trpc.safety.hasReviewNotice.queryOptions());
  const clear = useMutation(trpc.safety.clearReviewNotice.mutationOptions({ onSuccess: askAgain }));
  useServerEvent('report.reviewed', askAgain);

  const tell = useEffectEvent(() => {
    showToast(t('report.reviewed'), 'info');
    clear.mutate();
  });
  useEffect(() => {
    if (hasNotice) tell();
  }, [hasNotice]);
}
