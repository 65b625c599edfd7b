import type { TutorRequest } from '../request';
import { respondToHints } from './hints';
import { respondToLessonTurn } from './lessonTurn';
import { respondToModule } from './module';
import { respondToReading } from './reading';
import { respondToTranslation } from './translation';
import { respondToTurn } from './turn';

/** By task. Each is handed the prompt's `input`, and gives the answer that a model would. */
const RESPONDERS: Record<string, (input: unknown) => object> = {
  turn: respondToTurn,
  hints: respondToHints,
  module: respondToModule,
  lessonTurn: respondToLessonTurn,
  translation: respondToTranslation,
  reading: respondToReading,
};

export function respondTo({ task = 'unnamed', input }: TutorRequest): object {
  const respond = RESPONDERS[task];
  if (!respond) throw new Error(`The stand-in tutor has no responder for the task "${task}"`);
  return respond(input);
}
