import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ChipGroup } from '@/components/ChipGroup';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/PagedList';
import { TabScreen } from '@/components/Screen';
import { EmptyState } from '@/components/ScreenStates';
import { Text } from '@/components/Text';
import { space } from '@/config/theme';
import type { LangCode } from '@/domain/languages';
import { useOfflineReason } from '@/hooks/useOfflineReason';
import { useProfile } from '@/hooks/useProfile';
import { PersonSheet, type Subject } from '@/modules/safety';
import type { ListedRoom } from '@/schemas/rooms';

import { useRoomLanguage, useRoomList } from '../../data/roomList';
import { RoomCard } from './RoomCard';

export function RoomListScreen() {
  const { t } = useTranslation(['rooms', 'safety']);
  const router = useRouter();
  const learnerId = useProfile().id;
  const isOffline = useOfflineReason() !== undefined;
  const language = useRoomLanguage();
  const rooms = useRoomList(language.value);
  const [subject, setSubject] = useState<Subject>();

  function renderRoom(room: ListedRoom) {
    const showHost = () => setSubject({ person: room.host, roomId: room.id });
    return (
      <RoomCard
        room={room}
        disabled={isOffline}
        onEnter={() => router.navigate(`/rooms/${room.id}`)}
        onHostOptions={room.hostId === learnerId ? undefined : showHost}
      />
    );
  }

  return (
    <TabScreen
      title={t('list.title')}
      scroll={false}
      right={
        <IconButton
          icon="people-outline"
          label={t('safety:recent.title')}
          onPress={() => router.push('/recent-people')}
        />
      }
    >
      <PagedList
        query={rooms}
        keyOf={(room) => room.id}
        renderItem={renderRoom}
        header={
          <View style={styles.header}>
            <WaysToStart lang={language.value} />
            <View style={styles.edgeToEdge}>
              <ChipGroup scroll label={t('list.language')} {...language} />
            </View>
          </View>
        }
        empty={
          <EmptyState
            icon="chatbubbles-outline"
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
          />
        }
      />
      {subject && <PersonSheet subject={subject} onClose={() => setSubject(undefined)} />}
    </TabScreen>
  );
}

function WaysToStart({ lang }: { lang: LangCode }) {
  const { t } = useTranslation('rooms');
  const router = useRouter();
  const offlineReason = useOfflineReason();
  const shared = { compact: true, disabled: offlineReason !== undefined, style: styles.way };

  return (
    <View style={styles.ways}>
      <Button
        icon="add-outline"
        label={t('list.create')}
        onPress={() => router.push({ pathname: '/rooms/new', params: { lang } })}
        {...shared}
      />
      <Button
        variant="outline"
        icon="person-outline"
        label={t('findPartner')}
        onPress={() => router.push('/match')}
        {...shared}
      />
      {offlineReason && (
        <Text variant="small" tone="quiet" style={styles.wholeLine}>
          {offlineReason}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.lg },
  edgeToEdge: { marginHorizontal: -space.gutter },
  ways: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  way: { flexGrow: 1 },
  wholeLine: { width: '100%' },
});
