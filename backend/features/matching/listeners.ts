import { Refusal, type Platform } from '@/backend/platform';
import { notify } from '@/backend/realtime';
import type { Profile } from '@/schemas/accounts';

import { accessEnded, erasingAccount, exportingAccount, personChanged } from '../accounts';
import { cancelRequestOfLearner, deleteRequestsMadeBy, requestsMadeBy } from './store';

/** A partner would otherwise be given someone who can neither speak nor write. */
async function endSearchIfMuted(tx: Platform, { id, isMuted }: Profile): Promise<void> {
  if (!isMuted) return;
  const [ended] = await cancelRequestOfLearner(tx.db, id);
  if (!ended) return;

  const { body } = new Refusal('FORBIDDEN', 'safety:refusals.muted');
  const clientId = ended.clientId ?? undefined;
  notify(tx, id, { type: 'refused', eventType: 'match.request', clientId, ...body });
}

export const matchingListeners = [
  personChanged.listen(endSearchIfMuted),
  accessEnded.listen(async ({ db }, { learnerId }) => {
    await cancelRequestOfLearner(db, learnerId);
  }),
  exportingAccount.listen(async ({ db }, { learnerId }) => ({
    partnerSearches: await requestsMadeBy(db, learnerId),
  })),
  erasingAccount.listen(({ db }, { learnerId }) => deleteRequestsMadeBy(db, learnerId)),
];
