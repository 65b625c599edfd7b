import type { Database } from '@/backend/db/database';
import type { Platform } from '@/backend/platform';
import type { Profile } from '@/schemas/accounts';

import { lockProfile, setStanding, type Standing } from '../../accounts';
import { findHeldStanding, updateHeldStanding } from '../departures/store';
import { lastActionSeqOn } from '../record/store';
import type { OpenCase } from '../tables';
import { findCase, refreshCase } from './store';

/** Where one person stands with the moderators. */
export interface CaseFile {
  profile: Profile;
  /** A deleted account has one only while its address is held. */
  standing: Standing | undefined;
  openCase: OpenCase | undefined;
  /** Changes with each action on the person, which shows up a decision made on an old page. */
  lastActionSeq: number;
}

async function standingOf(db: Database, profile: Profile): Promise<Standing | undefined> {
  const { id, status, isMuted, suspensionReason } = profile;
  return status === 'deleted' ? findHeldStanding(db, id) : { isMuted, suspensionReason };
}

/** Until `tx` ends, nobody else can report the person, decide about them or delete them. */
export async function lockCaseFile(
  { db }: Platform,
  personId: string
): Promise<CaseFile | undefined> {
  const profile = await lockProfile(db, personId);
  if (!profile) return undefined;

  return {
    profile,
    standing: await standingOf(db, profile),
    openCase: await findCase(db, personId),
    lastActionSeq: await lastActionSeqOn(db, personId),
  };
}

/** Changes the standing, where there is one, and with it the person's place in the queue. */
export async function amendCaseFile(
  tx: Platform,
  { profile, standing }: Pick<CaseFile, 'profile' | 'standing'>,
  changes: Pick<Standing, 'isMuted'> & Partial<Standing>
): Promise<void> {
  await refreshCase(tx.db, profile.id, changes.isMuted);
  if (!standing) return;

  const amended = { ...standing, ...changes };
  if (profile.status === 'deleted') await updateHeldStanding(tx.db, profile.id, amended);
  else await setStanding(tx, profile.id, amended);
}
