import { FrameChannel } from '@/schemas/socket';
import { buy } from '@/tests/support/credits';

import { ALLOWED, event, frame, NOT_FOUND, query } from '../rows';

async function ownersCall({ owner, caller }) {
  await Promise.all([buy(owner), buy(caller)]);
  const { id } = await owner.api.tutor.start.mutate({ kind: 'voice', lang: 'es' });
  owner.socket.send({ type: 'voice.start', sessionId: id });
  await owner.socket.next('voice.started');
  return { sessionId: id, turnId: 'one', clientId: 'one', text: 'Hola' };
}

export const rows = [
  query('voice.languages', { stranger: ALLOWED }),
  event('voice.start', { input: ownersCall, stranger: NOT_FOUND }),
  event('voice.rejoin', { input: ownersCall, stranger: NOT_FOUND }),
  event('voice.draft', { input: ownersCall, stranger: 'voice:refusals.noCall' }),
  event('voice.turn', { input: ownersCall, stranger: 'voice:refusals.noCall' }),
  event('voice.keep', { input: ownersCall, stranger: NOT_FOUND }),
  // These name no call, so they can reach only the socket's own.
  event('voice.pause', { stranger: ALLOWED }),
  event('voice.resume', { stranger: ALLOWED }),
  event('voice.wait', { stranger: ALLOWED }),
  event('voice.stop', { stranger: ALLOWED }),
  event('speech.say', {
    input: () => ({ clientId: 'one', lang: 'es', text: 'Hola' }),
    stranger: ALLOWED,
  }),
  event('speech.stop', { stranger: ALLOWED }),
  frame('tutorVoice', {
    input: () => Uint8Array.of(FrameChannel.tutorVoice, 0, 0),
    stranger: 'server:refusals.invalidInput',
  }),
];
