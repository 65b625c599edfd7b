import { openChat } from '@/tests/support/chat';
import { buy } from '@/tests/support/credits';

import { ALLOWED, IGNORED, mutation, NOT_FOUND, PRIVATE_TEXT, query } from '../rows';

async function ownersChat({ owner, caller }) {
  await Promise.all([buy(owner), buy(caller)]);
  const { send, sessionId } = await openChat(owner);
  const lineId = (await send(PRIVATE_TEXT, 'first')).messages[1].id;
  // The owner's own client id, so that a repeat of the answer would show.
  return { id: sessionId, sessionId, lineId, clientId: 'first', text: 'Hola', explainLang: null };
}

const ownersAlone = { input: ownersChat, stranger: NOT_FOUND };

export const rows = [
  mutation('tutor.start', { input: () => ({ kind: 'chat', lang: 'es' }), stranger: ALLOWED }),
  mutation('tutor.send', ownersAlone),
  mutation('tutor.hints', ownersAlone),
  mutation('tutor.translation', ownersAlone),
  mutation('tutor.reading', ownersAlone),
  mutation('tutor.explainIn', ownersAlone),
  mutation('tutor.end', {
    input: ownersChat,
    tookEffect: async ({ owner }, { id }) => (await owner.api.history.get.query({ id })).endedAt,
    stranger: IGNORED,
  }),

  query('history.list', { input: ownersChat, stranger: ALLOWED }),
  query('history.languages', { stranger: ALLOWED }),
  query('history.get', ownersAlone),
  mutation('history.delete', {
    input: ownersChat,
    tookEffect: async ({ owner }) => (await owner.api.history.list.query({})).items.length === 0,
    stranger: IGNORED,
  }),
];
