import { subMilliseconds } from 'date-fns/subMilliseconds';

import type { Platform } from '@/backend/platform';
import { notify } from '@/backend/realtime';
import { DAY_MS } from '@/domain/durations';

import { insertNotices } from '../notices/store';
import { addToRecord } from '../record/store';
import {
  countReportersSince,
  deleteReviewedReportsAgainst,
  discountReportsAgainst,
  markReportsReviewed,
} from '../reports/store';
import { amendCaseFile, type CaseFile } from './file';
import { refreshCase } from './store';

const REPORTERS_TO_MUTE = 3;

function isMuted({ standing }: CaseFile): boolean {
  return standing?.isMuted ?? false;
}

async function isReportedEnoughToMute(tx: Platform, { profile }: CaseFile): Promise<boolean> {
  const since = subMilliseconds(tx.clock.now(), DAY_MS);
  return (await countReportersSince(tx.db, profile.id, since)) >= REPORTERS_TO_MUTE;
}

/** Queues the person after a new report, and mutes them at the third reporter in 24 hours. */
export async function weighReports(tx: Platform, file: CaseFile): Promise<void> {
  const subjectId = file.profile.id;

  if (!isMuted(file) && (await isReportedEnoughToMute(tx, file))) {
    await amendCaseFile(tx, file, { isMuted: true });
    await addToRecord(tx.db, { kind: 'autoMute', subjectId, at: tx.clock.now() });
  } else {
    await refreshCase(tx.db, subjectId, isMuted(file));
  }
}

interface Verdict {
  /** The newest report that the moderator was shown. Later ones stay open. */
  lastReportSeq: number;
  /** Left out, the reports are dismissed. */
  suspensionReason?: string;
}

/** Closes the reports and tells their reporters. A mute lasts only while its cause is open. */
export async function closeCase(
  tx: Platform,
  file: CaseFile,
  { lastReportSeq, ...suspension }: Verdict
): Promise<void> {
  const { id, status } = file.profile;
  const reporterIds = await markReportsReviewed(tx.db, id, lastReportSeq, tx.clock.now());
  if (status === 'deleted') await deleteReviewedReportsAgainst(tx.db, id);

  await insertNotices(tx.db, reporterIds);
  for (const reporterId of reporterIds) notify(tx, reporterId, { type: 'report.reviewed' });

  const staysMuted = isMuted(file) && (await isReportedEnoughToMute(tx, file));
  await amendCaseFile(tx, file, { ...suspension, isMuted: staysMuted });
}

/** The reports stay open, and it takes three new ones to mute the person again. */
export async function unmute(tx: Platform, file: CaseFile): Promise<void> {
  await discountReportsAgainst(tx.db, file.profile.id);
  await amendCaseFile(tx, file, { isMuted: false });
}

export function reinstate(tx: Platform, file: CaseFile): Promise<void> {
  return amendCaseFile(tx, file, { isMuted: isMuted(file), suspensionReason: null });
}
