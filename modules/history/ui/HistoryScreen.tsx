import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '@/components/PagedList';
import { TabScreen } from '@/components/Screen';
import { EmptyState } from '@/components/ScreenStates';

import { useSessionPages, type HistoryFilter } from '../data/sessionList';
import { HistoryFilters } from './HistoryFilters';
import { SessionCard } from './SessionCard';

export function HistoryScreen() {
  const { t } = useTranslation('history');
  const router = useRouter();
  const [filter, setFilter] = useState<HistoryFilter>({});
  const sessions = useSessionPages(filter);

  const noMatch = (
    <EmptyState
      icon="funnel-outline"
      title={t('noMatch.title')}
      message={t('noMatch.message')}
      action={{ label: t('noMatch.action'), onPress: () => setFilter({}) }}
    />
  );
  const noSessions = (
    <EmptyState
      icon="time-outline"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('empty.action'), onPress: () => router.push('/chat') }}
    />
  );

  return (
    <TabScreen title={t('title')} scroll={false}>
      <PagedList
        query={sessions}
        keyOf={({ id }) => id}
        renderItem={(session) => <SessionCard session={session} />}
        header={<HistoryFilters filter={filter} onChange={setFilter} />}
        empty={filter.lang || filter.kind ? noMatch : noSessions}
      />
    </TabScreen>
  );
}
