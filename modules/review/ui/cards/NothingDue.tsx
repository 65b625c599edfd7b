import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ScreenStates';
import { Section } from '@/components/Section';
import { useFormat } from '@/hooks/useFormat';
import type { DueCards } from '@/schemas/review';

import { FixCard } from '../fixes/FixCard';

export function NothingDue({ due, hasReviewed }: { due: DueCards; hasReviewed: boolean }) {
  const { t } = useTranslation('review');
  const router = useRouter();
  const format = useFormat();
  const [next] = due.upcoming;

  return (
    <>
      {due.offeredFixes.length > 0 && (
        <Section title={t('fixes.waiting')}>
          {due.offeredFixes.map((fix) => (
            <FixCard key={fix.id} fix={fix} lang={fix.lang ?? undefined} />
          ))}
        </Section>
      )}
      <EmptyState
        icon="checkmark-done-outline"
        tone="brand"
        title={t(hasReviewed ? 'rest.finished' : 'rest.nothingDue')}
        message={next ? t('rest.next', { date: format.shortDate(next.dueAt) }) : t('rest.noCards')}
        action={{ label: t('rest.practise'), onPress: () => router.dismissTo('/') }}
      />
    </>
  );
}
