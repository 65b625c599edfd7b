import { sendMessage } from '@/backend/features/friends';
import { befriend } from '@/tests/support/friends';

import { ALLOWED, IGNORED, mutation, MUTED, NOT_FOUND, PRIVATE_TEXT, query } from '../rows';

const NOT_CORRECTABLE = 'review:refusals.notCorrectable';

async function ownerWritesTo(friend, { server, owner }) {
  await befriend(owner, friend);
  await sendMessage(server.platform, owner.profile, {
    toId: friend.id,
    clientId: 'one',
    text: 'Soy cansado',
  });
  return { chat: { userId: owner.id }, seq: 1, corrected: 'Estoy cansado' };
}

/** A friend of the owner's, who is not the caller, has offered a fix. */
async function ownersFix(scene) {
  const friend = await scene.server.addLearner();
  const suggestion = await ownerWritesTo(friend, scene);
  await friend.api.review.suggestFix.mutate({ ...suggestion, note: PRIVATE_TEXT });
  const [{ id }] = (await scene.owner.api.review.due.query()).offeredFixes;
  return {
    ...suggestion,
    ...suggestion.chat,
    id,
    results: [{ kind: 'dismissal', correctionId: id }],
  };
}

export const rows = [
  query('review.due', { input: ownersFix, stranger: ALLOWED }),
  query('review.figures', { stranger: ALLOWED }),
  query('review.fixes', { input: ownersFix, stranger: ALLOWED }),
  mutation('review.addFix', { input: ownersFix, stranger: NOT_FOUND }),
  mutation('review.record', {
    input: ownersFix,
    tookEffect: async ({ owner }) => (await owner.api.review.due.query()).offeredFixes.length === 0,
    stranger: IGNORED,
  }),
  mutation('review.suggestFix', { input: ownersFix, stranger: NOT_CORRECTABLE, muted: MUTED }),
  mutation('review.suggestFix', {
    input: (scene) => ownerWritesTo(scene.caller, scene),
    stranger: ALLOWED,
    blocked: NOT_CORRECTABLE,
    muted: MUTED,
  }),
];
