import { notify } from '@/backend/realtime';

import { erasingAccount, exportingAccount } from '../accounts';
import { gatheringEvidence } from '../safety';
import { lineSaved, recallingMistakes, sessionClosed } from '../tutor';
import { findAllCards, findStubbornMistakes } from './cards/lists';
import { excerptOf } from './cards/rules';
import { addMistakes } from './cards/service';
import { deleteCardsOf } from './cards/store';
import { countLine } from './figures/service';
import { sumWordsByWeek } from './figures/store';
import { deleteFixesOf, fixesGivenBy, fixesReceivedBy, lastFixesBetween } from './fixes/store';

export const reviewListeners = [
  lineSaved.listen(async (tx, { learner, lang, line }) => {
    const made = line.corrections.map(({ id, original, corrected }) => ({
      correctionId: id,
      original,
      corrected,
    }));
    await addMistakes(tx, learner, lang, made);
    await countLine(tx, learner, line);
  }),

  recallingMistakes.listen(async ({ db }, session) => {
    const stubborn = await findStubbornMistakes(db, session);
    return stubborn.map(excerptOf);
  }),

  // A deleted session's cards must also leave the devices that hold them.
  sessionClosed.listen(async (platform, { learnerId }) => {
    notify(platform, learnerId, { type: 'review.changed' });
  }),

  gatheringEvidence.listen(async ({ db }, { reporterId, targetId, limit }) => {
    const fixes = await lastFixesBetween(db, reporterId, targetId, limit);
    return fixes.reverse().map(({ authorId, corrected, note, createdAt }) => ({
      senderId: authorId,
      text: `${corrected}\n${note}`.trim(),
      sentAt: createdAt.toISOString(),
    }));
  }),

  exportingAccount.listen(async ({ db }, { learnerId }) => ({
    reviewCards: await findAllCards(db, learnerId),
    wordsByWeek: await sumWordsByWeek(db, learnerId),
    fixesGiven: await fixesGivenBy(db, learnerId),
    fixesReceived: await fixesReceivedBy(db, learnerId),
  })),

  // The counts of words go with the sessions.
  erasingAccount.listen(async ({ db }, { learnerId }) => {
    await deleteCardsOf(db, learnerId);
    await deleteFixesOf(db, learnerId);
  }),
];
