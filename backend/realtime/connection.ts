import { randomUUID } from 'node:crypto';

import type { WebSocket } from 'ws';

import { CloseCode, type ServerEvent } from '@/schemas/socket';

import { findLogin } from '../features/accounts';
import type { Platform } from '../platform';
import type { Connection } from './handlers';
import { learnerTopic, type LearnerMessage } from './learnerTopic';

export interface SignedInConnection extends Connection {
  readonly loginId: string;
}

export function sendEvent(socket: WebSocket, event: ServerEvent): void {
  socket.send(JSON.stringify(event));
}

async function admit(platform: Platform, socket: WebSocket, token: string) {
  const login = await findLogin(platform, token);
  if (login?.profile.status === 'active') return login;

  socket.close(login ? CloseCode.suspended : CloseCode.signedOut);
  return undefined;
}

/** Ties a socket to the learner whose token it showed, or closes it. */
export async function signIn(
  platform: Platform,
  socket: WebSocket,
  token: string
): Promise<SignedInConnection | undefined> {
  const closed = new Promise((resolve) => socket.once('close', resolve));
  const login = await admit(platform, socket, token);
  if (!login) return undefined;

  const connection = {
    id: randomUUID(),
    loginId: login.id,
    learner: login.profile,
    bufferedBytes: () => socket.bufferedAmount,
    send: (event: ServerEvent) => sendEvent(socket, event),
    sendFrame: (frame: Uint8Array) => socket.send(frame),
  };

  const receive = (message: LearnerMessage) => {
    if (message.kind === 'event') {
      connection.send(message.event);
    } else if (message.kind === 'profile') {
      connection.learner = message.profile;
      connection.send({ type: 'profile.changed' });
    } else if (!message.onlyLoginId || message.onlyLoginId === login.id) {
      socket.close(message.code);
    }
  };
  void closed.then(await learnerTopic.subscribe(platform, login.profile.id, receive));

  // A sign-out or a suspension just before the subscription would otherwise go unheard.
  const confirmed = await admit(platform, socket, token);
  if (!confirmed) return undefined;

  if (connection.learner === login.profile) connection.learner = confirmed.profile;
  return connection;
}
