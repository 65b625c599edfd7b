import { randomUUID } from 'node:crypto';

import { subDays } from 'date-fns/subDays';

import { answerStep, createModule, leaveStep } from '@/backend/features/lessons';
import type { Platform } from '@/backend/platform';
import type { Profile } from '@/schemas/accounts';

import { createStoppedClock } from '../stand-ins/clock';
import { food } from '../stand-ins/tutor/modules/food';
import { withStandInTutor } from './standInTutor';

const STEPS_PLAYED = 2;

export function addSampleLessons(present: Platform, learners: Profile[]): Promise<void> {
  const clock = createStoppedClock(subDays(present.clock.now(), 1));
  return withStandInTutor({ ...present, clock }, (yesterday) =>
    Promise.all(learners.map((learner) => beginModule(yesterday, learner)))
  );
}

async function beginModule(platform: Platform, learner: Profile): Promise<void> {
  const lang = learner.activeLang;
  const request = { lang, situation: 'Ordering food', starter: 'food' } as const;
  const module = await createModule(platform, learner, request);

  for (const [step, { target }] of food.steps.slice(0, STEPS_PLAYED).entries()) {
    const answer = { id: module.id, step, clientId: randomUUID(), text: target[lang] };
    await answerStep(platform, learner, { ...answer, inputMode: 'typed' });
    await leaveStep(platform, module, step);
  }
}
