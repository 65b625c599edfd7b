import type { PropsWithChildren } from 'react';

import { PersonActionsSlot } from '@/modules/safety';

import { useFriendNotifications } from '../data/notifications';
import { useAnnouncements } from '../data/useAnnouncements';
import { useFriendSync } from '../data/useFriendSync';
import { FriendAction, type FriendActionProps } from './FriendAction';
import { IncomingInvitation } from './invitations/IncomingInvitation';

const renderFriendAction = (props: FriendActionProps) => <FriendAction {...props} />;

/** Mounted once around the signed-in screens, so that friends can reach the learner on any of them. */
export function FriendsProvider({ children }: PropsWithChildren) {
  useFriendSync();
  useAnnouncements();
  useFriendNotifications();

  return (
    <PersonActionsSlot value={renderFriendAction}>
      {children}
      <IncomingInvitation />
    </PersonActionsSlot>
  );
}
