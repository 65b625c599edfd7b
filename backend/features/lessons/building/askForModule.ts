import { askForJson, toPlainText } from '@/backend/features/tutor';
import { ModelError, type TutorModel } from '@/backend/ports/tutorModel';

import { modulePrompt, type ModuleBrief } from './prompt';
import { checkSteps, type WrittenStep } from './rules';

type Draft =
  | { status: 'valid'; steps: WrittenStep[] }
  | { status: 'declined'; reason: string }
  | { status: 'invalid' };

/** An invalid module is asked for once more. A model that fails outright throws a `ModelError`. */
export async function askForModule(
  model: TutorModel,
  brief: ModuleBrief
): Promise<Draft & { tries: number }> {
  const first = await askOnce(model, brief, false);
  if (first.status !== 'invalid') return { ...first, tries: 1 };
  return { ...(await askOnce(model, brief, true)), tries: 2 };
}

async function askOnce(
  model: TutorModel,
  brief: ModuleBrief,
  isSecondTry: boolean
): Promise<Draft> {
  try {
    const given = await askForJson(model, modulePrompt(brief, isSecondTry));
    const reason = toPlainText(given.problem);
    if (given.steps.length === 0 && reason) return { status: 'declined', reason };

    const steps = checkSteps(given.steps, brief);
    return steps ? { status: 'valid', steps } : { status: 'invalid' };
  } catch (error) {
    if (error instanceof ModelError && error.failure === 'unusable') return { status: 'invalid' };
    throw error;
  }
}
