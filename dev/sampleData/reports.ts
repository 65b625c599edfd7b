import { randomUUID } from 'node:crypto';

import { addMinutes } from 'date-fns/addMinutes';
import { subHours } from 'date-fns/subHours';

import { requestFriendship, sendMessage } from '@/backend/features/friends';
import { fileReport } from '@/backend/features/safety';
import type { Platform } from '@/backend/platform';
import type { Profile } from '@/schemas/accounts';
import type { ReportReason } from '@/schemas/safety';

import { createStoppedClock } from '../stand-ins/clock';
import { createLearner } from './learners';

interface Incident {
  reporter: string;
  hoursAgo: number;
  reason: ReportReason;
  note?: string;
  /** They take turns, the reported person first. */
  chat: string[];
}

const PITCH = 'Your German is great! Want to earn 500 a day? I can show you how.';

const INCIDENTS_BY_NAME: Record<string, Incident[]> = {
  Viktor: [
    {
      reporter: 'Meera',
      hoursAgo: 9,
      reason: 'spam',
      note: 'He asked for money five minutes after we met.',
      chat: [PITCH, 'No thanks, I only want to practise.', 'Just send 50 to start. Last chance.'],
    },
    { reporter: 'Kenji', hoursAgo: 5, reason: 'spam', chat: [PITCH] },
    {
      reporter: 'Chloe',
      hoursAgo: 2,
      reason: 'harassment',
      chat: [PITCH, 'Please stop sending me this.', 'Stay poor then. Your accent is awful.'],
    },
  ],
  Sam: [
    {
      reporter: 'Lena',
      hoursAgo: 20,
      reason: 'underage',
      note: 'Said in our call that they are fifteen.',
      chat: [],
    },
  ],
};

function createPerson(platform: Platform, displayName: string): Promise<Profile | undefined> {
  return createLearner(platform, `${displayName.toLowerCase()}@sample.test`, {
    displayName,
    spokenLangs: ['en'],
    learning: [{ lang: 'de', level: 'B1' }],
    interests: [],
  });
}

async function enact(platform: Platform, target: Profile, incident: Incident): Promise<void> {
  const { hoursAgo, reason, note, chat } = incident;
  const reporter = await createPerson(platform, incident.reporter);
  if (!reporter) return;

  const start = subHours(platform.clock.now(), hoursAgo);
  const atMinute = (minute: number) => ({
    ...platform,
    clock: createStoppedClock(addMinutes(start, minute)),
  });
  await requestFriendship(atMinute(0), target, reporter.id);
  await requestFriendship(atMinute(0), reporter, target.id);

  for (const [turn, text] of chat.entries()) {
    const [sender, reader] = turn % 2 === 0 ? [target, reporter] : [reporter, target];
    await sendMessage(atMinute(turn), sender, { toId: reader.id, clientId: randomUUID(), text });
  }
  const report = { targetId: target.id, reason, note, alsoBlock: true };
  await fileReport(atMinute(chat.length), reporter.id, report);
}

/** Gives the test moderator a queue. None of the people in it is a test login. */
export async function addSampleReports(platform: Platform): Promise<void> {
  for (const [name, incidents] of Object.entries(INCIDENTS_BY_NAME)) {
    const target = await createPerson(platform, name);
    if (!target) continue;
    for (const incident of incidents) await enact(platform, target, incident);
  }
}
