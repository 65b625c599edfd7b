import type { Starter } from '@/schemas/lessons';

import { directions } from './directions';
import { doctor } from './doctor';
import { food } from './food';
import { hotel } from './hotel';
import { interview } from './interview';
import { plans } from './plans';
import { shopping } from './shopping';
import { smallTalk } from './smallTalk';
import type { WrittenModule } from './types';

const BY_STARTER: Record<Starter, WrittenModule> = {
  food,
  directions,
  smallTalk,
  shopping,
  hotel,
  doctor,
  interview,
  plans,
};

export const MODULES = Object.values(BY_STARTER);
export const ALL_STEPS = MODULES.flatMap(({ steps }) => steps);
