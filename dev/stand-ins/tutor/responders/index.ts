import type { TutorRequest } from '../request';
import { respondToHints } from './hints';
import { respondToTurn } from './turn';

/** By task. Each is handed the prompt's `input`, and gives the answer that a model would. */
const RESPONDERS: Record<string, (input: unknown) => object> = {
  turn: respondToTurn,
  hints: respondToHints,
};

export function respondTo({ task = 'unnamed', input }: TutorRequest): object {
  const respond = RESPONDERS[task];
  if (!respond) throw new Error(`The stand-in tutor has no responder for the task "${task}"`);
  return respond(input);
}
