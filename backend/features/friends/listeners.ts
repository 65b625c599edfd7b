import { notify } from '@/backend/realtime';

import { accessEnded, erasingAccount, exportingAccount } from '../accounts';
import { blockAdded, findingContacts, gatheringEvidence } from '../safety';
import { standingIn, type Bond } from './friendships/rules';
import { followBlock } from './friendships/service';
import { endFriendshipsOf, findFriendship, friendshipsOf } from './friendships/store';
import { withdrawInvitationsOf } from './invitations/service';
import { blankMessagesWrittenBy, lastMessagesOf, messagesWrittenBy } from './messages/store';
import { forgetReminder } from './reminders/store';

function otherIn({ requesterId, addresseeId }: Bond, learnerId: string): string {
  return requesterId === learnerId ? addresseeId : requesterId;
}

export const friendListeners = [
  blockAdded.listen(followBlock),

  // The reporter's own request is no contact, or anyone could report anyone.
  findingContacts.listen(async ({ db }, { reporterId, targetId }) => {
    const friendship = await findFriendship(db, reporterId, targetId);
    const isContact = friendship?.wasEverAccepted || friendship?.requesterId === targetId;
    return isContact ? [{ roomId: null }] : [];
  }),

  gatheringEvidence.listen(async ({ db }, { reporterId, targetId, limit }) => {
    const chat = await findFriendship(db, reporterId, targetId);
    const messages = chat ? await lastMessagesOf(db, chat, limit) : [];
    return messages.map(({ fromId, text, sentAt }) => ({ senderId: fromId, text, sentAt }));
  }),

  accessEnded.listen((tx, { learnerId }) => withdrawInvitationsOf(tx, learnerId)),

  exportingAccount.listen(async ({ db, clock }, { learnerId }) => {
    // Standings and not states, which would tell of a block or a refusal.
    const standings = (await friendshipsOf(db, learnerId)).map((friendship) => ({
      userId: otherIn(friendship, learnerId),
      standing: standingIn(friendship, learnerId, clock.now()),
    }));
    return {
      friendships: standings.filter(({ standing }) => standing !== 'none'),
      directMessages: await messagesWrittenBy(db, learnerId),
    };
  }),

  erasingAccount.listen(async (tx, { learnerId }) => {
    // First, so that a message on its way is either stored by now or refused.
    for (const ended of await endFriendshipsOf(tx.db, learnerId)) {
      notify(tx, otherIn(ended, learnerId), { type: 'friends.changed', userId: learnerId });
    }
    await blankMessagesWrittenBy(tx.db, learnerId);
    await forgetReminder(tx.db, learnerId);
  }),
];
