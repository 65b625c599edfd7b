import { AUDIO_PAYLOAD_BYTES, writeAudioFrame } from '@/schemas/audioFrame';
import { FrameChannel } from '@/schemas/socket';
import { ANYONE_IN_FRENCH, gather, setMuted } from '@/tests/support/rooms';

import { ALLOWED, event, frame, IGNORED, mutation, MUTED, query } from '../rows';

const NOT_IN_ROOM = 'rooms:refusals.notInRoom';

const fieldsFor = (roomId, owner) => ({ roomId, text: 'Salut', muted: false, userId: owner.id });
const ownersRoom = async ({ owner }) => fieldsFor(await gather(owner), owner);
const sharedRoom = async ({ owner, caller }) => fieldsFor(await gather(owner, caller), owner);

async function socketOfOwner({ owner: { socket } }) {
  await socket.roundTrip();
  return socket;
}

export const rows = [
  mutation('rooms.create', {
    input: () => ({ lang: 'fr', topic: 'Le cinéma', level: 'B1' }),
    stranger: ALLOWED,
    muted: MUTED,
  }),
  query('rooms.list', {
    input: ({ owner }) =>
      owner.api.rooms.create.mutate({ lang: 'hi', topic: 'सिनेमा', level: 'A1' }),
    tookEffect: (_scene, room, answer) => answer.includes(room.id),
    stranger: ALLOWED,
    blocked: IGNORED,
  }),
  event('room.join', { input: ownersRoom, stranger: ALLOWED, blocked: 'unavailable' }),
  event('room.leave', { input: ownersRoom, stranger: NOT_IN_ROOM }),
  event('room.mute', { input: sharedRoom, stranger: ALLOWED, muted: MUTED }),
  event('room.remove', { input: sharedRoom, stranger: 'rooms:refusals.hostOnly' }),
  event('room.message', { input: ownersRoom, stranger: NOT_IN_ROOM }),
  event('room.message', {
    input: sharedRoom,
    tookEffect: async (scene) =>
      (await socketOfOwner(scene)).unread.some(({ text }) => text === 'Salut'),
    stranger: ALLOWED,
    blocked: IGNORED,
    muted: MUTED,
  }),
  frame('roomAudio', {
    async input({ owner, caller }) {
      await setMuted(caller, await gather(owner, caller), false);
      const payload = new Uint8Array(AUDIO_PAYLOAD_BYTES);
      return Uint8Array.of(
        FrameChannel.roomAudio,
        ...writeAudioFrame({ slot: 0, isPreRoll: false, payload })
      );
    },
    tookEffect: async (scene) => (await socketOfOwner(scene)).frames.length > 0,
    stranger: ALLOWED,
    blocked: IGNORED,
    muted: IGNORED,
  }),

  query('matching.waiting', { input: () => ({ lang: 'fr' }), stranger: ALLOWED }),
  event('match.request', { input: () => ANYONE_IN_FRENCH, stranger: ALLOWED, muted: MUTED }),
  event('match.cancel', { stranger: ALLOWED }),
];
