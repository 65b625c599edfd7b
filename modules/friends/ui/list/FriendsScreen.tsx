import { useIsFocused, useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/PagedList';
import { TabScreen } from '@/components/Screen';
import { EmptyState } from '@/components/ScreenStates';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { space } from '@/config/theme';
import { PersonSheet, type Subject } from '@/modules/safety';

import { useFriends, useRequests } from '../../data/friends';
import { NotificationOffer, useIsOfferDue } from '../notifications/NotificationOffer';
import { FriendCard } from './FriendCard';
import { RequestCard } from './RequestCard';

export function FriendsScreen() {
  const { t } = useTranslation(['friends', 'safety']);
  const router = useRouter();
  const friends = useFriends({ isWatched: useIsFocused() });
  const [subject, setSubject] = useState<Subject>();

  const hasRequests = Boolean(useRequests().data?.pages[0]?.items.length);
  const hasFriends = Boolean(friends.data?.pages[0]?.items.length);
  const makesOffer = useIsOfferDue() && hasFriends;

  const header = (
    <View style={styles.header}>
      {makesOffer && <NotificationOffer />}
      {hasRequests && <Requests onChoose={setSubject} />}
      {hasRequests && hasFriends && (
        <Text variant="subheading" headingLevel={2}>
          {t('list.title')}
        </Text>
      )}
    </View>
  );

  return (
    <TabScreen
      title={t('title')}
      scroll={false}
      right={
        <IconButton
          icon="person-add-outline"
          label={t('safety:recent.title')}
          onPress={() => router.push('/recent-people')}
        />
      }
    >
      <PagedList
        query={friends}
        keyOf={({ person }) => person.id}
        renderItem={(friend) => <FriendCard friend={friend} />}
        header={makesOffer || hasRequests ? header : undefined}
        empty={
          <EmptyState
            icon="people-outline"
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
            action={{ label: t('list.findPartner'), onPress: () => router.push('/match') }}
          />
        }
      />
      {subject && <PersonSheet subject={subject} onClose={() => setSubject(undefined)} />}
    </TabScreen>
  );
}

function Requests({ onChoose }: { onChoose: (subject: Subject) => void }) {
  const { t } = useTranslation('friends');
  const requests = useRequests();
  const people = requests.data?.pages.flatMap(({ items }) => items) ?? [];

  return (
    <Section title={t('requests.title')}>
      {people.map((person) => (
        <RequestCard key={person.id} person={person} onOptions={() => onChoose({ person })} />
      ))}
      {requests.hasNextPage && (
        <Button
          compact
          variant="plain"
          label={t('requests.more')}
          busy={requests.isFetchingNextPage}
          onPress={() => void requests.fetchNextPage()}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ header: { gap: space.gutter } });
