import { ModelError, type TutorModel } from '@/backend/ports/tutorModel';

import { findJsonObject } from './output';
import { toRequest, type Prompt } from './prompt';

interface AskOptions {
  onGrowth?: (outputSoFar: string) => void;
  /** Asked after each closing brace. Giving a finished output stops the model. */
  finishEarly?: (outputSoFar: string) => string | null;
  signal?: AbortSignal;
}

/** All that the model writes. Throws a `ModelError` if it fails before it has answered. */
export async function askForOutput(
  model: TutorModel,
  prompt: Prompt,
  { onGrowth, finishEarly, signal }: AskOptions
): Promise<string> {
  let output = '';
  try {
    for await (const piece of model.stream(toRequest(prompt, signal))) {
      output += piece;
      onGrowth?.(output);
      const finished = piece.includes('}') && finishEarly?.(output);
      if (finished) return finished;
    }
  } catch (error) {
    if (!(error instanceof ModelError && isWorthReading(output, error))) throw error;
  }
  return output;
}

function isWorthReading(output: string, { failure }: ModelError): boolean {
  // A model that runs out of tokens has usually finished a turn's reply, which comes first.
  if (failure === 'outOfTokens') return true;
  // Some servers never say that they have finished.
  return (failure === 'interrupted' || failure === 'stalled') && findJsonObject(output) !== null;
}
