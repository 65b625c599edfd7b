import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { FeatureCard } from '@/components/FeatureCard';
import { useFormat } from '@/hooks/useFormat';
import { CARDS_HELD, type DueCards } from '@/schemas/review';

import { useDueCards } from '../data/useDueCards';

/** Home's way into Review, from the first correction on. Showing it saves the cards for offline. */
export function ReviewEntry() {
  const { t } = useTranslation('review');
  const router = useRouter();
  const format = useFormat();
  const { data } = useDueCards();

  function describe({ items, upcoming: [next], offeredFixes }: DueCards): string | undefined {
    if (items.length >= CARDS_HELD) return t('entry.manyDue', { most: CARDS_HELD });
    if (items.length > 0) return t('entry.due', { count: items.length });
    if (offeredFixes.length > 0) return t('entry.offered');
    return next && t('entry.next', { date: format.shortDate(next.dueAt) });
  }

  const description = data && describe(data);
  const isShown = description !== undefined;
  useEffect(() => {
    // A browser fetches the screen's code now, as it may be offline by the time of the tap.
    if (isShown) import('./cards/ReviewScreen').catch(() => {});
  }, [isShown]);

  if (!isShown) return null;
  return (
    <FeatureCard
      icon="albums-outline"
      tone="brand"
      title={t('title')}
      description={description}
      onPress={() => router.navigate('/review')}
    />
  );
}
