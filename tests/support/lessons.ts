import { randomUUID } from 'node:crypto';

import type { ApiInputs } from '@/lib/api';

import { buy } from './credits';
import type { TestLearner, TestServer } from './server';

type ModuleOptions = Partial<ApiInputs['lessons']['create']>;
type AnswerOptions = Partial<ApiInputs['lessons']['answer']>;

export async function buildLesson(learner: TestLearner, options: ModuleOptions = {}) {
  const { lessons, billing } = learner.api;
  const lang = learner.profile.activeLang;
  const module = await lessons.create.mutate({ lang, situation: 'small talk', ...options });
  const { id } = module;

  const reveal = (step: number) => lessons.reveal.mutate({ id, step });
  const next = (step: number) => lessons.next.mutate({ id, step });

  return {
    id,
    learner,
    module,
    reveal,
    next,
    read: () => lessons.get.query({ id }),
    balance: () => billing.summary.query(),
    sessionId: async (step = 0) => (await lessons.open.mutate({ id, step })).sessionId,

    /** Gives the step as it is afterwards, with this attempt's fields on top. */
    async answer(text: string, { step = 0, ...rest }: AnswerOptions = {}) {
      const { steps } = await lessons.answer.mutate({
        id,
        step,
        clientId: randomUUID(),
        text,
        ...rest,
      });
      return { ...steps[step], ...steps[step]?.attempts.at(-1) };
    },

    async skipTo(wanted: number) {
      for (let step = 0; step < wanted; step += 1) {
        await reveal(step);
        await next(step);
      }
    },
  };
}

/** A module of a new learner who has 60 messages and 900 seconds. */
export async function buildPaidLesson(server: TestServer, options: ModuleOptions = {}) {
  const learner = await server.addLearner({
    learning: [{ lang: options.lang ?? 'es', level: 'A1' }],
  });
  await buy(learner);
  return buildLesson(learner, options);
}
