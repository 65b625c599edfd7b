import { createRoom } from '@/tests/support/rooms';

import { ALLOWED, IGNORED, mutation, query } from '../rows';

const reportOn = ({ owner }) => ({ targetId: owner.id, reason: 'spam' });

export const rows = [
  mutation('safety.block', { input: ({ owner }) => ({ userId: owner.id }), stranger: ALLOWED }),
  // Only the one who made a block can lift it.
  mutation('safety.unblock', {
    async input({ owner, caller }) {
      await owner.api.safety.block.mutate({ userId: caller.id });
      return { userId: owner.id };
    },
    tookEffect: async ({ owner }) =>
      (await owner.api.safety.blockedPeople.query({})).items.length === 0,
    stranger: IGNORED,
  }),
  mutation('safety.report', { input: reportOn, stranger: 'safety:refusals.notMet' }),
  mutation('safety.report', {
    input: async (scene) => ({ ...reportOn(scene), roomId: await createRoom(scene.owner) }),
    stranger: ALLOWED,
  }),
  query('safety.blockedPeople', { stranger: ALLOWED }),
  query('safety.recentPeople', { stranger: ALLOWED }),
  query('safety.hasReviewNotice', { stranger: ALLOWED }),
  mutation('safety.clearReviewNotice', { stranger: ALLOWED }),
];
