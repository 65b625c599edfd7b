import { ModelError, type TutorModel } from '@/backend/ports/tutorModel';

import { findJsonObject } from './output';
import { toRequest, type Prompt } from './prompt';

/** Asks once. An answer that fails the prompt's schema is a `ModelError` that says `unusable`. */
export async function askForJson<Answer>(
  model: TutorModel,
  prompt: Prompt<Answer>,
  signal?: AbortSignal
): Promise<Answer> {
  let output = '';
  for await (const piece of model.stream(toRequest(prompt, signal))) output += piece;

  const answer = prompt.answerSchema.safeParse(findJsonObject(output));
  if (!answer.success) throw new ModelError('unusable');
  return answer.data;
}
