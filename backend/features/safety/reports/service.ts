import {
  inTransaction,
  Refusal,
  spendAllowance,
  type Platform,
  type RateLimit,
} from '@/backend/platform';
import { HOUR_MS } from '@/domain/durations';
import type { ReportForm } from '@/schemas/safety';

import { blockPerson } from '../blocks/service';
import { weighReports } from '../cases/decisions';
import { lockCaseFile, type CaseFile } from '../cases/file';
import { findingContacts, gatheringEvidence, type Accusation, type Contact } from '../hooks';
import { meetingsBetween } from '../meetings/store';
import { requireSomeoneElse } from '../standing';
import type { EvidenceLine } from '../tables';
import { insertReport } from './store';

const REPORTS: RateLimit = { name: 'reports', max: 20, perMs: HOUR_MS };
const EVIDENCE_MESSAGES = 50;

function notMet(): Refusal {
  return new Refusal('FORBIDDEN', 'safety:refusals.notMet');
}

async function lockTarget(tx: Platform, targetId: string): Promise<CaseFile> {
  const file = await lockCaseFile(tx, targetId);
  if (!file) throw notMet();
  if (file.profile.status === 'deleted')
    throw new Refusal('FORBIDDEN', 'safety:refusals.accountGone');
  return file;
}

async function requireContacts(platform: Platform, accusation: Accusation): Promise<Contact[]> {
  const met = await meetingsBetween(platform.db, accusation.reporterId, accusation.targetId);
  const answers = await findingContacts.call(platform, accusation);
  const contacts = [...met, ...answers.flat()];

  if (contacts.length === 0) throw notMet();
  return contacts;
}

async function gatherEvidence(platform: Platform, accusation: Accusation): Promise<EvidenceLine[]> {
  const answers = await gatheringEvidence.call(platform, {
    ...accusation,
    limit: EVIDENCE_MESSAGES,
  });
  return answers
    .flat()
    .sort((a, b) => a.sentAt.localeCompare(b.sentAt))
    .slice(-EVIDENCE_MESSAGES);
}

export async function fileReport(
  platform: Platform,
  reporterId: string,
  { targetId, reason, note, roomId, alsoBlock }: ReportForm
): Promise<{ id: string }> {
  const accusation = { reporterId, targetId };
  requireSomeoneElse(reporterId, targetId);
  await spendAllowance(platform, REPORTS, reporterId);

  return inTransaction(platform, async (tx) => {
    const file = await lockTarget(tx, targetId);
    const contacts = await requireContacts(tx, accusation);
    const report = await insertReport(tx.db, {
      ...accusation,
      reason,
      note: note || null,
      // The reporter's word alone does not place someone in a room.
      roomId: contacts.find((contact) => contact.roomId === roomId)?.roomId,
      evidence: await gatherEvidence(tx, accusation),
      createdAt: tx.clock.now(),
    });
    if (alsoBlock) await blockPerson(tx, { blockerId: reporterId, blockedId: targetId });
    await weighReports(tx, file);
    return report;
  });
}
