import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { useOfflineReason } from '@/hooks/useOfflineReason';
import type { Person } from '@/schemas/accounts';

import { useFriendChange } from '../../data/friends';

/** It asks in place, since iOS cannot present a dialog while the sheet around it closes. */
export function RemoveFriend({ friend, onClose }: { friend: Person; onClose: () => void }) {
  const { t } = useTranslation('friends');
  const name = friend.displayName;
  const offlineReason = useOfflineReason();
  const removal = useFriendChange('remove', friend.id, t('remove.done', { name }));
  const [isAsking, setAsking] = useState(false);

  function remove() {
    removal.mutate();
    onClose();
  }

  if (isAsking) {
    return (
      <Notice
        tone="danger"
        message={t('remove.effect', { name })}
        action={{ label: t('remove.confirm'), onPress: remove }}
      />
    );
  }
  return (
    <ListGroup>
      <ListRow
        icon="person-remove-outline"
        tone="neutral"
        title={t('remove.action')}
        subtitle={offlineReason}
        disabled={offlineReason !== undefined}
        onPress={() => setAsking(true)}
      />
    </ListGroup>
  );
}
