import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/Icon';
import { useOfflineReason } from '@/hooks/useOfflineReason';
import type { Person } from '@/schemas/accounts';

import { useFriendChange, useRelation } from './friends';

/** "Add friend", and what becomes of it, for whichever control shows it. */
export function useBefriending({ id, displayName: name }: Person) {
  const { t } = useTranslation('friends');
  const isOffline = useOfflineReason() !== undefined;
  const standing = useRelation(id).data?.standing ?? 'none';
  // Asking someone who has already asked makes the friendship.
  const request = useFriendChange(
    'request',
    id,
    t(standing === 'incoming' ? 'befriend.made' : 'befriend.sent', { name })
  );

  const isDone = standing === 'requested' || standing === 'friends';
  const icon: IconName = isDone ? 'checkmark-outline' : 'person-add-outline';
  const control = {
    icon,
    label: t(`befriend.${standing === 'blocked' ? 'none' : standing}`),
    disabled: isDone || standing === 'blocked' || isOffline || request.isPending,
    onPress: request.mutate,
  };
  return { standing, control };
}
