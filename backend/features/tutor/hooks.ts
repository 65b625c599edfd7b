import { defineHook } from '@/backend/platform';
import type { LangCode } from '@/domain/languages';
import type { Profile } from '@/schemas/accounts';
import type { LineHelp } from '@/schemas/lineHelp';
import type { LearnerLine } from '@/schemas/tutor';

import type { PastMistake } from './model';
import type { Session } from './sessions/store';

/** A learner's line and its corrections have just been stored. */
export const lineSaved = defineHook<{ learner: Profile; lang: LangCode; line: LearnerLine }>();

/** Answer with a few short mistakes for Wren to steer toward. Her first word waits for this. */
export const recallingMistakes = defineHook<Session, PastMistake[]>();

/** The learner ended or deleted a session: stop whatever still runs in it. */
export const sessionClosed = defineHook<{ learnerId: string; sessionId: string }>();

/** A line of Wren's. Its help is stored beside it, and so is deleted with it. */
export interface HelpedLine {
  text: string;
  lang: LangCode;
  explainLang: LangCode | null;
  help: LineHelp;
  addHelp: (added: LineHelp) => Promise<void>;
}

/** Answer with the line, if it is one of yours that the learner may see. */
export const findingLine = defineHook<
  { learnerId: string; lineId: string },
  HelpedLine | undefined
>();
