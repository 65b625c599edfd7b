import { usePathname, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { useOfflineReason } from '@/hooks/useOfflineReason';
import type { Subject } from '@/modules/safety';

import { useBefriending } from '../data/useBefriending';
import { chatPath } from '../logic/paths';

export interface FriendActionProps {
  subject: Subject;
  onClose: () => void;
}

/** The first row of a person's sheet: the way to become friends, or to write to one. */
export function FriendAction({ subject: { person }, onClose }: FriendActionProps) {
  const { t } = useTranslation('friends');
  const router = useRouter();
  const offlineReason = useOfflineReason();
  const isInTheirChat = usePathname() === chatPath(person.id);
  const {
    standing,
    control: { label, ...control },
  } = useBefriending(person);

  function openChat() {
    onClose();
    router.push(chatPath(person.id));
  }

  const isFriend = standing === 'friends';
  if (person.isDeleted || standing === 'blocked' || (isFriend && isInTheirChat)) return null;
  return (
    <ListGroup>
      {isFriend ? (
        <ListRow icon="chatbubble-outline" title={t('befriend.message')} onPress={openChat} />
      ) : (
        <ListRow title={label} subtitle={offlineReason ?? t('befriend.hint')} {...control} />
      )}
    </ListGroup>
  );
}
