import { buy } from '@/tests/support/credits';
import { buildLesson } from '@/tests/support/lessons';

import { ALLOWED, IGNORED, mutation, NOT_FOUND, PRIVATE_TEXT, query } from '../rows';

async function ownersModule({ owner, caller }) {
  await Promise.all([buy(owner), buy(caller)]);
  const { id } = await buildLesson(owner, { starter: 'food', situation: PRIVATE_TEXT });
  return { id, lang: 'es', step: 0, clientId: 'one', text: 'Hola', situation: 'small talk' };
}

const ownersAlone = { input: ownersModule, stranger: NOT_FOUND };

export const rows = [
  query('lessons.list', { input: ownersModule, stranger: ALLOWED }),
  mutation('lessons.create', { input: ownersModule, stranger: ALLOWED }),
  query('lessons.get', ownersAlone),
  mutation('lessons.open', ownersAlone),
  mutation('lessons.answer', ownersAlone),
  mutation('lessons.reveal', ownersAlone),
  mutation('lessons.next', ownersAlone),
  mutation('lessons.restart', ownersAlone),
  mutation('lessons.delete', {
    input: ownersModule,
    tookEffect: async ({ owner }, { lang }) =>
      (await owner.api.lessons.list.query({ lang })).items.length === 0,
    stranger: IGNORED,
  }),
];
