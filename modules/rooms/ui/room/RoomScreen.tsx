import { Redirect, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Screen } from '@/components/Screen';
import { EmptyState, ErrorState, LoadingState } from '@/components/ScreenStates';
import { useGoBack } from '@/hooks/useGoBack';
import type { Person } from '@/schemas/accounts';
import { idSchema } from '@/schemas/common';
import { useConnectivity } from '@/state/connectivity';

import { useVisit } from '../../data/useVisit';
import { isPresent, type Presence, type Visit, type VisitState } from '../../logic/visit';
import { Afterwards } from './Afterwards';
import { Conversation } from './Conversation';
import { MemberSheet } from './MemberSheet';

// A link that was cut short is answered like any other that leads to no room.
const roomIdSchema = idSchema.catch('00000000-0000-0000-0000-000000000000');

export default function RoomScreen() {
  const roomId = roomIdSchema.parse(useLocalSearchParams().id);
  return <RoomVisit key={roomId} roomId={roomId} />;
}

function RoomVisit({ roomId }: { roomId: string }) {
  const { t } = useTranslation('rooms');
  const visit = useVisit(roomId);
  const state = useStore(visit.store);
  const [chosen, setChosen] = useState<Person>();
  const closeSheet = () => setChosen(undefined);

  // The sheet outlives the conversation, so that nobody escapes a report by leaving.
  return (
    <>
      {isPresent(state) ? (
        <Conversation visit={visit} presence={state} onChoose={setChosen} />
      ) : (
        <Screen title={t('untitled')} backTo="/rooms">
          <Outside visit={visit} state={state} onChoose={setChosen} />
        </Screen>
      )}
      {chosen && <MemberSheet visit={visit} roomId={roomId} person={chosen} onClose={closeSheet} />}
    </>
  );
}

interface OutsideProps {
  visit: Visit;
  state: Exclude<VisitState, Presence>;
  onChoose: (person: Person) => void;
}

function Outside({ visit, state, onChoose }: OutsideProps) {
  const { invited } = useLocalSearchParams();
  const enter = () => visit.enter();
  if (state.status === 'joining') return <Joining />;
  if (state.status === 'failed') return <ErrorState error={state.refusal} onRetry={enter} />;

  const { ending, room } = state;
  if (ending === 'noShow' && !invited) return <Redirect href="/match?resume=1" />;
  if (ending === 'left' && room?.type === 'group') return <GoBack />;
  return <Afterwards ending={ending} room={room} onJoinAgain={enter} onChoose={onChoose} />;
}

function GoBack() {
  useFocusEffect(useGoBack('/rooms'));
  return null;
}

function Joining() {
  const { t } = useTranslation('rooms');
  if (useConnectivity() !== 'offline') return <LoadingState />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      title={t('offline.title')}
      message={t('offline.message')}
    />
  );
}
