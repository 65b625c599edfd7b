import type { Feature } from '@/backend/platform';

import { expireInvitations } from './invitations/service';
import { friendListeners } from './listeners';
import { forgetDeadServers } from './presence/tracker';
import { mailReminder, remindOfUnread } from './reminders/service';
import { friendSocket } from './socket';

export const friendsFeature: Feature = {
  socket: friendSocket,
  sweeps: [expireInvitations, remindOfUnread, forgetDeadServers],
  jobs: [mailReminder],
  listeners: friendListeners,
};

export { requestFriendship } from './friendships/service';
export { findFriendship } from './friendships/store';
export { readMessages, sendMessage } from './messages/service';
export { dmRouter, friendsRouter, invitationsRouter } from './router';
