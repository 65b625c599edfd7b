import { addMilliseconds } from 'date-fns/addMilliseconds';

import type { Sweep } from '@/backend/jobs';
import { fingerprint, inTransaction } from '@/backend/platform';
import { DAY_MS, HOUR_MS } from '@/domain/durations';

import { admittingNewcomer, deletingAccount } from '../../accounts';
import { amendCaseFile, lockCaseFile } from '../cases/file';
import { deleteCases } from '../cases/store';
import { addToRecord, removeNotesAbout } from '../record/store';
import { deleteReportsAgainst, moveOpenReports } from '../reports/store';
import { GOOD_STANDING, isInGoodStanding } from '../standing';
import { findHeldAccountId, insertDeparture, takeDeparturesDueBy } from './store';

const SWEEP_EVERY_MS = HOUR_MS;
// So that the sweep, too, falls within the promised 30 days.
const KEPT_MS = 30 * DAY_MS - SWEEP_EVERY_MS;

export const noteDeparture = deletingAccount.listen(({ db, clock }, profile) =>
  insertDeparture(db, {
    userId: profile.id,
    emailHash: isInGoodStanding(profile) ? null : fingerprint(profile.email),
    isMuted: profile.isMuted,
    suspensionReason: profile.suspensionReason,
    forgetAt: addMilliseconds(clock.now(), KEPT_MS),
  })
);

/** A new account at a held address takes over the old one's standing and open reports. */
export const carryStandingOver = admittingNewcomer.listen(async (tx, profile) => {
  const formerId = await findHeldAccountId(tx.db, fingerprint(profile.email));
  const former = formerId === undefined ? undefined : await lockCaseFile(tx, formerId);
  if (!former?.standing) return;

  await moveOpenReports(tx.db, former.profile.id, profile.id);
  await amendCaseFile(tx, { profile, standing: GOOD_STANDING }, former.standing);
  await amendCaseFile(tx, former, GOOD_STANDING);
  await addToRecord(tx.db, { kind: 'carryOver', subjectId: profile.id, at: tx.clock.now() });
});

export const forgetDepartures: Sweep = {
  name: 'forget deleted accounts',
  everyMs: SWEEP_EVERY_MS,
  run: (platform) =>
    inTransaction(platform, async ({ db, clock }) => {
      const ids = await takeDeparturesDueBy(db, clock.now());
      if (ids.length === 0) return;

      await deleteReportsAgainst(db, ids);
      await deleteCases(db, ids);
      await removeNotesAbout(db, ids);
    }),
};
