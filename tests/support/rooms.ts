import { randomUUID } from 'node:crypto';

import type { Feature } from '@/backend/platform';
import { AUDIO_PAYLOAD_BYTES, writeAudioFrame } from '@/schemas/audioFrame';
import { FrameChannel } from '@/schemas/socket';

import { startTestServer, type TestLearner, type TestServer } from './server';
import type { TestSocket } from './socket';

export type Peer = TestLearner & { socket: TestSocket };

export const FRENCH_B1 = { learning: [{ lang: 'fr' as const, level: 'B1' as const }] };
export const ANYONE_IN_FRENCH = {
  lang: 'fr',
  minLevel: 'A1',
  maxLevel: 'C2',
  mode: 'voice',
} as const;

const AUDIO_FRAME = Uint8Array.of(
  FrameChannel.roomAudio,
  ...writeAudioFrame({ slot: 0, isPreRoll: false, payload: new Uint8Array(AUDIO_PAYLOAD_BYTES) })
);

/** Another server on the same database and bus. Given a clock that never moves, it is as good as dead. */
export function startSibling(
  { platform, clock }: TestServer,
  ownClock = clock,
  extraFeatures: Feature[] = []
) {
  const { DATABASE_URL, NATS_URL } = platform.settings;
  const environment = { DATABASE_URL, NATS_URL };
  const ports = NATS_URL ? {} : { bus: { ...platform.bus, close: async () => {} } };
  return startTestServer({ clock: ownClock, environment, ports, extraFeatures });
}

/** A learner of French at B1, unless `form` says otherwise, with an open socket. */
export async function addPeer(server: TestServer, form = {}): Promise<Peer> {
  const learner = await server.addLearner({ ...FRENCH_B1, ...form });
  return { ...learner, socket: await learner.connect() };
}

export async function secondDevice(server: TestServer, { email }: Peer): Promise<Peer> {
  const device = await server.signIn(email);
  return { ...device, socket: await device.connect() };
}

export async function createRoom(host: TestLearner, form = {}) {
  const room = await host.api.rooms.create.mutate({
    lang: 'fr',
    topic: 'Le cinéma',
    level: 'B1',
    ...form,
  });
  return room.id;
}

export async function join({ socket }: Peer, roomId: string, request = {}) {
  socket.send({ type: 'room.join', roomId, ...request });
  await socket.roundTrip();
  return socket.next('room.joined');
}

export async function refusalToJoin({ socket }: Peer, roomId: string, request = {}) {
  socket.send({ type: 'room.join', roomId, ...request });
  return (await socket.next('room.refused')).reason;
}

/** A group room that the first has created, and all have joined in this order. */
export async function gather(host: Peer, ...guests: Peer[]) {
  const roomId = await createRoom(host);
  for (const peer of [host, ...guests]) await join(peer, roomId);
  return roomId;
}

export async function ask({ socket }: Peer, wishes = {}) {
  socket.send({ type: 'match.request', ...ANYONE_IN_FRENCH, ...wishes });
  await socket.roundTrip();
}

export async function roomFound({ socket }: Peer) {
  return (await socket.next('match.found')).roomId;
}

/** Matches the two, who must be the only ones asking, and takes both into their room. */
export async function pairUp(first: Peer, second: Peer, wishes = {}) {
  await ask(first, wishes);
  await ask(second, wishes);
  const [roomId] = await Promise.all([roomFound(first), roomFound(second)]);
  await join(first, roomId);
  await join(second, roomId);
  return roomId;
}

export function write(
  { socket }: Peer,
  roomId: string,
  text: string,
  clientId: string = randomUUID()
) {
  socket.send({ type: 'room.message', roomId, clientId, text });
  return socket.next('room.message', (message) => message.clientId === clientId);
}

export async function setMuted({ socket }: Peer, roomId: string, muted: boolean) {
  socket.send({ type: 'room.mute', roomId, muted });
  await socket.roundTrip();
}

export async function hears(listener: Peer, speaker: Peer) {
  // A change that was made on another server has to cross the bus first.
  await speaker.socket.roundTrip();
  speaker.socket.raw.send(AUDIO_FRAME);
  await speaker.socket.roundTrip();
  await listener.socket.roundTrip();
  return listener.socket.frames.splice(0).length > 0;
}

/** The unread events of one type that the server has sent by now. */
export async function received({ socket }: Peer, type: string) {
  await socket.roundTrip();
  return socket.unread.filter((event) => event.type === type);
}

/** Cuts a member's socket, and waits until `witness` sees that their seat is being held. */
export async function drop(member: Peer, witness: Peer) {
  await witness.socket.roundTrip();
  witness.socket.unread.length = 0;
  member.socket.raw.terminate();
  await witness.socket.next('room.changed', ({ room }) =>
    room.members.some(({ person, isConnected }) => person.id === member.id && !isConnected)
  );
}
