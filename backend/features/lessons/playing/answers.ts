import { streamTo, takeTurn, withClaim } from '@/backend/features/tutor';
import { notFound, type Platform } from '@/backend/platform';
import type { Profile } from '@/schemas/accounts';
import type { Answer, Verdict } from '@/schemas/lessons';

import { hasAttempt, insertAttempt } from '../modules/attemptStore';
import { requireModule } from '../modules/service';
import { findSteps, lockModule, updateModule, type Module } from '../modules/store';
import { readyAnswerTo, settle, verdictOn, wasMetered } from './rules';
import { openSitting, type Sitting } from './sessions';

const SPOKEN = { inputMode: 'spoken', paidWith: 'seconds' } as const;
const TYPED = { inputMode: 'typed', paidWith: 'message' } as const;

/** A repeat of a `clientId` costs nothing, even once its session has ended. */
export function answerStep(platform: Platform, learner: Profile, answer: Answer): Promise<Module> {
  // One at a time, so that the same seconds cannot pay for two answers.
  return withClaim(platform, { name: `lesson:${learner.id}:${answer.id}` }, async () => {
    const isRepeat = await hasAttempt(platform.db, answer.id, answer.clientId);
    if (!isRepeat) await judge(platform, learner, answer);
    return requireModule(platform, { id: answer.id, userId: learner.id });
  });
}

async function judge(platform: Platform, learner: Profile, answer: Answer): Promise<void> {
  const { clientId, text } = answer;
  const [sitting, steps] = await Promise.all([
    openSitting(platform, learner, answer),
    findSteps(platform.db, answer.id),
  ]);
  const { module, session } = sitting;
  const step = steps[answer.step];
  if (!step) throw notFound();

  await takeTurn(platform, learner, {
    sessionId: session.id,
    clientId,
    text,
    ...(wasMetered(answer, module, session) ? SPOKEN : TYPED),
    task: step.prompt,
    readyAnswer: readyAnswerTo(text, step, module.lang),
    onDelta: streamTo(platform, learner.id, clientId),
    onSaved: (tx, line, turn) =>
      recordAttempt(tx, sitting, {
        messageId: line.id,
        step: answer.step,
        verdict: verdictOn(turn),
      }),
  });
}

async function recordAttempt(
  { db, clock }: Platform,
  sitting: Sitting,
  attempt: { messageId: string; step: number; verdict: Verdict }
): Promise<void> {
  // While the model wrote, the module may have been moved on or deleted.
  const module = await lockModule(db, sitting.module);
  if (!module) return;

  await insertAttempt(db, { ...attempt, moduleId: module.id });
  await updateModule(db, module, {
    ...(attempt.verdict !== 'missed' && settle(module, attempt.step)),
    answeredSeconds: sitting.session.voiceSeconds,
    lastPlayedAt: clock.now(),
  });
}
