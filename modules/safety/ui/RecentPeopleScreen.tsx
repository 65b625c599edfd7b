import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/ScreenStates';
import { Tag } from '@/components/Tag';
import { useFormat } from '@/hooks/useFormat';

import { useRecentPeople } from '../data/people';
import { PersonCard } from './PersonCard';
import { PersonSheet } from './PersonSheet';
import type { Subject } from './subject';

export function RecentPeopleScreen() {
  const { t } = useTranslation('safety');
  const router = useRouter();
  const format = useFormat();
  const people = useRecentPeople();
  const [subject, setSubject] = useState<Subject>();

  return (
    <Screen title={t('recent.title')} backTo="/rooms" scroll={false}>
      <PagedList
        query={people}
        keyOf={({ person }) => person.id}
        renderItem={(recent) => (
          <PersonCard
            person={recent.person}
            subtitle={format.dateTime(recent.metAt)}
            trailing={recent.isBlocked ? <Tag tone="danger" label={t('blockedTag')} /> : undefined}
            onPress={() => setSubject(recent)}
          />
        )}
        empty={
          <EmptyState
            icon="people-outline"
            title={t('recent.emptyTitle')}
            message={t('recent.emptyMessage')}
            action={{ label: t('recent.findPartner'), onPress: () => router.push('/match') }}
          />
        }
      />
      {subject && <PersonSheet subject={subject} onClose={() => setSubject(undefined)} />}
    </Screen>
  );
}
