import { ModelError, type TutorModel } from '@/backend/ports/tutorModel';

import { askForOutput } from './askForOutput';
import { findJsonObject } from './output';
import type { Prompt } from './prompt';

/** Asks once. An answer that fails the prompt's schema is a `ModelError` that says `unusable`. */
export async function askForJson<Answer>(
  model: TutorModel,
  prompt: Prompt<Answer>,
  signal?: AbortSignal
): Promise<Answer> {
  const output = await askForOutput(model, prompt, { signal });
  const answer = prompt.answerSchema.safeParse(findJsonObject(output));
  if (!answer.success) throw new ModelError('unusable');
  return answer.data;
}
