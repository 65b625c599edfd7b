import type { Clock } from '@/domain/clock';

import type { Bus } from './bus';
import type { GoogleKeys } from './googleKeys';
import type { Mailer } from './mailer';
import type { TutorModel } from './tutorModel';

/** Everything outside the process, apart from PostgreSQL. An entry point hands these in. */
export interface Ports {
  bus: Bus;
  clock: Clock;
  googleKeys: GoogleKeys;
  mailer: Mailer;
  tutorModel: TutorModel;
}
