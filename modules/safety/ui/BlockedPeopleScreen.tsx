import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/ScreenStates';
import { useNameOf } from '@/hooks/useNameOf';
import type { Person } from '@/schemas/accounts';

import { useBlockedPeople, useUnblock } from '../data/people';
import { PersonCard } from './PersonCard';

export function BlockedPeopleScreen() {
  const { t } = useTranslation('safety');
  const router = useRouter();
  const people = useBlockedPeople();

  return (
    <Screen title={t('blocked.title')} backTo="/settings" scroll={false}>
      <PagedList
        query={people}
        keyOf={(person) => person.id}
        renderItem={(person) => (
          <PersonCard
            person={person}
            trailing={<UnblockButton key={person.id} person={person} />}
          />
        )}
        empty={
          <EmptyState
            icon="shield-checkmark-outline"
            title={t('blocked.emptyTitle')}
            message={t('blocked.emptyMessage')}
            action={{ label: t('recent.title'), onPress: () => router.push('/recent-people') }}
          />
        }
      />
    </Screen>
  );
}

function UnblockButton({ person }: { person: Person }) {
  const { t } = useTranslation('safety');
  const name = useNameOf()(person);
  const unblock = useUnblock(person);

  return (
    <Button
      compact
      variant="outline"
      tone="neutral"
      label={t('unblock.action')}
      aria-label={t('unblock.label', { name })}
      busy={unblock.isPending}
      onPress={() => unblock.mutate({ userId: person.id })}
    />
  );
}
