import type { Clock } from '@/domain/clock';

import type { Bus } from './bus';
import type { GoogleKeys } from './googleKeys';
import type { Mailer } from './mailer';
import type { Receipts } from './receipts';
import type { TutorModel } from './tutorModel';
import type { TutorVoice } from './tutorVoice';

/** Everything outside the process, apart from PostgreSQL. An entry point hands these in. */
export interface Ports {
  bus: Bus;
  clock: Clock;
  googleKeys: GoogleKeys;
  mailer: Mailer;
  receipts: Receipts;
  tutorModel: TutorModel;
  /** Null with no speech server: the learner's device then speaks. */
  tutorVoice: TutorVoice | null;
}
