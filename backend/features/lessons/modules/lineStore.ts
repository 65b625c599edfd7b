import { and, eq, lt, or } from 'drizzle-orm';

import type { Database } from '@/backend/db/database';
import { withHelp, type HelpedLine } from '@/backend/features/tutor';

import { lessonModules, lessonSteps } from '../tables';

/** A prompt of the learner's, or a target that they have seen. */
export async function findLessonLine(
  db: Database,
  { learnerId, lineId }: { learnerId: string; lineId: string }
): Promise<HelpedLine | undefined> {
  const isSettled = lt(lessonSteps.position, lessonModules.settledSteps);
  const namesPrompt = eq(lessonSteps.promptId, lineId).mapWith(Boolean);
  const holdsLine = or(namesPrompt, and(eq(lessonSteps.id, lineId), isSettled));
  const [found] = await db
    .select({
      step: lessonSteps,
      isPrompt: namesPrompt,
      lang: lessonModules.lang,
      explainLang: lessonModules.explainLang,
    })
    .from(lessonSteps)
    .innerJoin(lessonModules, eq(lessonModules.id, lessonSteps.moduleId))
    .where(and(eq(lessonModules.userId, learnerId), holdsLine));
  if (!found) return undefined;

  const { step, isPrompt, ...languages } = found;
  const helpColumn = isPrompt ? 'promptHelp' : 'help';
  return {
    ...languages,
    text: isPrompt ? step.prompt : step.target,
    help: step[helpColumn] ?? {},
    async addHelp(added) {
      const changes = { [helpColumn]: withHelp(lessonSteps[helpColumn], added) };
      await db.update(lessonSteps).set(changes).where(eq(lessonSteps.id, step.id));
    },
  };
}
