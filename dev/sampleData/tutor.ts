import { randomUUID } from 'node:crypto';

import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';

import { spendSeconds } from '@/backend/features/billing';
import { recordPractice } from '@/backend/features/progress';
import {
  addVoiceSeconds,
  endSession,
  startSession,
  takeTurn,
  type Session,
} from '@/backend/features/tutor';
import { inTransaction, type Platform } from '@/backend/platform';
import { SECOND_MS } from '@/domain/durations';
import type { Profile } from '@/schemas/accounts';

import { createStoppedClock } from '../stand-ins/clock';
import { LEARNER_LINES } from './learnerLines';
import { withStandInTutor } from './standInTutor';

const DAYS_AGO = [19, 18, 16, 15, 13, 11, 10, 8, 6, 5, 4, 3, 2, 1];
const SECONDS_PER_TURN = 47;

const TYPED = { inputMode: 'typed', paidWith: 'message' } as const;
const SPOKEN = { inputMode: 'spoken', paidWith: 'seconds' } as const;

/** Real turns, on a clock that is set back, so that usage and progress agree with History. */
export function addSampleSessions(platform: Platform, learners: Profile[]): Promise<void> {
  return withStandInTutor(platform, (present) =>
    Promise.all(learners.map((learner) => practiseForWeeks(present, learner)))
  );
}

async function practiseForWeeks(present: Platform, learner: Profile): Promise<void> {
  for (const daysAgo of DAYS_AGO) await practise(present, learner, daysAgo);
}

function planFor({ learning, activeLang }: Profile, daysAgo: number) {
  const round = Math.floor(daysAgo / 2);
  const inRotation = learning[round % learning.length]?.lang ?? activeLang;
  const lang = daysAgo % 2 === 1 ? activeLang : inRotation;
  const conversations = LEARNER_LINES[lang] ?? [];

  return {
    kind: daysAgo % 3 === 0 ? 'voice' : 'chat',
    lang,
    lines: conversations[round % conversations.length] ?? [],
  } as const;
}

async function practise(present: Platform, learner: Profile, daysAgo: number): Promise<void> {
  const day = subDays(present.clock.now(), daysAgo);
  const clock = createStoppedClock(set(day, { hours: 18, minutes: daysAgo * 7 }));
  const platform = { ...present, clock };
  const { lines, ...plan } = planFor(learner, daysAgo);
  const session = await startSession(platform, learner, plan);
  const isCall = plan.kind === 'voice';

  for (const text of lines) {
    await clock.advance(SECONDS_PER_TURN * SECOND_MS);
    if (isCall) await meterTurn(platform, session);
    const message = { sessionId: session.id, clientId: randomUUID(), text };
    await takeTurn(platform, learner, { ...message, ...(isCall ? SPOKEN : TYPED) });
  }
  await endSession(platform, learner.id, session.id);
}

function meterTurn(platform: Platform, session: Session): Promise<void> {
  const { id: sessionId, userId: learnerId, kind, lang } = session;
  return inTransaction(platform, async (tx) => {
    await spendSeconds(tx, { learnerId, sessionId, kind, lang }, SECONDS_PER_TURN);
    await addVoiceSeconds(tx, sessionId, SECONDS_PER_TURN);
    await recordPractice(tx, { learnerId, partner: 'tutor', seconds: SECONDS_PER_TURN });
  });
}
