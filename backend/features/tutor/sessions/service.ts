import { randomUUID } from 'node:crypto';

import { subMilliseconds } from 'date-fns/subMilliseconds';

import { requireCourse } from '@/backend/features/accounts';
import type { Sweep } from '@/backend/jobs';
import {
  notFound,
  Refusal,
  spendAllowance,
  type Platform,
  type RateLimit,
} from '@/backend/platform';
import { HOUR_MS, MINUTE_MS } from '@/domain/durations';
import type { LangCode } from '@/domain/languages';
import type { Course, Profile } from '@/schemas/accounts';
import type { SessionKind } from '@/schemas/tutor';

import { sessionClosed } from '../hooks';
import { chooseOpener } from '../model';
import { defaultExplainLang, IDLE_CLOSE_MS } from './rules';
import * as store from './store';
import type { Session } from './store';

const NEW_SESSIONS: RateLimit = { name: 'tutor-sessions', max: 200, perMs: HOUR_MS };

interface SessionRequest {
  kind: SessionKind;
  lang: LangCode;
  explainLang?: LangCode | null;
  situation?: string;
  lessonModuleId?: string;
  resume?: boolean;
}

/** Free, and needs no model: Wren's first line is a written one. */
export async function startSession(
  platform: Platform,
  learner: Profile,
  { kind, lang, explainLang, situation, lessonModuleId, resume }: SessionRequest
): Promise<Session> {
  const { db, clock } = platform;
  const course = requireCourse(learner, lang);
  const chosenExplainLang = chooseExplainLang(learner, course, explainLang);
  const now = clock.now();
  const wanted = { ...course, userId: learner.id, kind, situation: situation ?? null };

  const open = resume && (await store.findOpenSessionLike(db, wanted));
  const resumed = open && (await store.updateSession(db, open, { explainLang, lastActiveAt: now }));
  if (resumed) return resumed;

  await spendAllowance(platform, NEW_SESSIONS, learner.id);
  const id = randomUUID();
  return store.insertSession(db, {
    ...wanted,
    id,
    explainLang: chosenExplainLang,
    lessonModuleId,
    opener: lessonModuleId ? null : chooseOpener({ ...wanted, interests: learner.interests }, id),
    startedAt: now,
    lastActiveAt: now,
  });
}

/** What the learner asked for or, if they left it open, the default for their level. */
export function chooseExplainLang(
  learner: Profile,
  course: Course,
  asked: LangCode | null | undefined
): LangCode | null {
  requireSpoken(learner, asked);
  return asked === undefined ? defaultExplainLang(learner.spokenLangs, course) : asked;
}

function requireSpoken({ spokenLangs }: Profile, explainLang?: LangCode | null): void {
  if (explainLang && !spokenLangs.includes(explainLang)) {
    throw new Refusal('BAD_REQUEST', 'tutor:refusals.notSpoken');
  }
}

export async function requireSession(
  { db }: Platform,
  learnerId: string,
  sessionId: string
): Promise<Session> {
  const session = await store.findSession(db, { id: sessionId, userId: learnerId });
  if (!session) throw notFound();
  return session;
}

export function requireOpen(session: Session): Session {
  if (session.endedAt) throw new Refusal('CONFLICT', 'tutor:refusals.sessionEnded');
  return session;
}

export function requireOpenSession(
  platform: Platform,
  learnerId: string,
  sessionId: string
): Promise<Session> {
  return requireSession(platform, learnerId, sessionId).then(requireOpen);
}

export async function explainIn(
  platform: Platform,
  learner: Profile,
  { sessionId, explainLang }: { sessionId: string; explainLang: LangCode | null }
): Promise<void> {
  requireSpoken(learner, explainLang);
  const session = await requireOpenSession(platform, learner.id, sessionId);
  await store.updateSession(platform.db, session, { explainLang });
}

export function addVoiceSeconds(
  { db, clock }: Platform,
  sessionId: string,
  seconds: number
): Promise<void> {
  return store.increaseVoiceSeconds(db, sessionId, { seconds, now: clock.now() });
}

/** One with no turns is left to the sweep, since its first turn may still be on its way. */
export async function endSession(
  platform: Platform,
  learnerId: string,
  sessionId: string
): Promise<{ isSaved: boolean }> {
  const { db, clock } = platform;
  const session = await store.findSession(db, { id: sessionId, userId: learnerId });
  if (!session) return { isSaved: false };

  if (!session.endedAt) {
    await store.updateSession(db, session, { endedAt: clock.now() });
    await sessionClosed.call(platform, { learnerId, sessionId });
  }
  return { isSaved: session.messageCount > 0 };
}

/** The time, streak and usage that it earned are kept elsewhere, and stay. */
export async function deleteSession(
  platform: Platform,
  learnerId: string,
  sessionId: string
): Promise<void> {
  const wasThere = await store.removeSession(platform.db, { id: sessionId, userId: learnerId });
  if (wasThere) await sessionClosed.call(platform, { learnerId, sessionId });
}

export const closeIdleSessions: Sweep = {
  name: 'close idle tutor sessions',
  everyMs: MINUTE_MS,
  async run({ db, clock }) {
    const cutoff = subMilliseconds(clock.now(), IDLE_CLOSE_MS);
    await store.removeUnusedSessions(db, cutoff);
    await store.endIdleSessions(db, cutoff);
  },
};
