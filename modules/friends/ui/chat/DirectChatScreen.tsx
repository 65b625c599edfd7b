import { useIsFocused, useLocalSearchParams, useRouter } from 'expo-router';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/ScreenStates';
import { useNameOf } from '@/hooks/useNameOf';
import { PersonSheet } from '@/modules/safety';
import type { Person } from '@/schemas/accounts';
import { idSchema } from '@/schemas/common';
import type { Relation } from '@/schemas/friends';
import { useConnectivity } from '@/state/connectivity';

import { useRelation } from '../../data/friends';
import { FRIENDS_PATH } from '../../logic/paths';
import { InviteSheet } from '../invitations/InviteSheet';
import { DirectComposer } from './DirectComposer';
import { DirectLog } from './DirectLog';
import { RemoveFriend } from './RemoveFriend';

export function DirectChatScreen() {
  const friendId = idSchema.safeParse(useLocalSearchParams().id).data;
  if (friendId) return <ChatWith key={friendId} friendId={friendId} />;
  return (
    <Untitled>
      <Unavailable />
    </Untitled>
  );
}

function ChatWith({ friendId }: { friendId: string }) {
  const relation = useRelation(friendId, { isWatched: useIsFocused() });
  if (relation.data?.person) return <OpenChat {...relation.data} person={relation.data.person} />;
  return (
    <Untitled>
      <QueryView query={relation}>{() => <Unavailable />}</QueryView>
    </Untitled>
  );
}

function OpenChat({ person, standing, isOnline }: Relation & { person: Person }) {
  const { t } = useTranslation(['friends', 'safety']);
  const name = useNameOf()(person);
  const isOffline = useConnectivity() === 'offline';
  const [sheet, setSheet] = useState<'invite' | 'options'>();
  const closeSheet = () => setSheet(undefined);
  const isFriend = standing === 'friends';

  const actions = (
    <>
      {isFriend && (
        <IconButton
          icon="call-outline"
          tone="brand"
          label={t('invitation.action')}
          onPress={() => setSheet('invite')}
        />
      )}
      <IconButton
        icon="ellipsis-horizontal"
        label={t('safety:actionsFor', { name })}
        onPress={() => setSheet('options')}
      />
    </>
  );

  return (
    <Screen
      title={name}
      subtitle={isOnline && !isOffline ? t('online') : undefined}
      right={actions}
      backTo={FRIENDS_PATH}
      scroll={false}
      footer={<DirectComposer friendId={person.id} standing={standing} />}
    >
      <DirectLog friend={person} />
      {sheet === 'invite' && (
        <InviteSheet friend={person} isOnline={isOnline} onClose={closeSheet} />
      )}
      {sheet === 'options' && (
        <PersonSheet subject={{ person, isBlocked: standing === 'blocked' }} onClose={closeSheet}>
          {isFriend && <RemoveFriend friend={person} onClose={closeSheet} />}
        </PersonSheet>
      )}
    </Screen>
  );
}

function Untitled({ children }: PropsWithChildren) {
  const { t } = useTranslation('friends');
  return (
    <Screen title={t('chat.title')} backTo={FRIENDS_PATH}>
      {children}
    </Screen>
  );
}

function Unavailable() {
  const { t } = useTranslation('friends');
  const router = useRouter();
  return (
    <EmptyState
      icon="lock-closed-outline"
      tone="neutral"
      title={t('chat.unavailableTitle')}
      message={t('chat.unavailableMessage')}
      action={{ label: t('chat.toFriends'), onPress: () => router.dismissTo(FRIENDS_PATH) }}
    />
  );
}
