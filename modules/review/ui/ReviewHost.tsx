import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/Toast';
import { useServerEvent } from '@/hooks/useRealtime';
import { queryClient, trpc } from '@/state/server';

import { stopFixing, useFixTarget } from '../data/fixTarget';
import { rereadDue } from '../data/rereadDue';
import { useResultDelivery } from '../data/results';
import { FixSheet } from './fixes/FixSheet';

function reread(): void {
  void queryClient.invalidateQueries(trpc.review.fixes.pathFilter());
  // If this fails, the list is read again when a screen next shows it.
  rereadDue().catch(() => {});
}

/** Mounted once while signed in: it sends queued results, and holds the sheet for writing a fix. */
export function ReviewHost() {
  const { t } = useTranslation('review');
  const { message, isOpen } = useFixTarget();

  useResultDelivery();
  useEffect(() => stopFixing, []);
  useServerEvent('review.changed', reread);
  useServerEvent('review.fixOffered', ({ authorName }) => {
    showToast(t('fixes.offered', { name: authorName }), 'info');
    reread();
  });

  return message && <FixSheet key={JSON.stringify(message)} message={message} isOpen={isOpen} />;
}
