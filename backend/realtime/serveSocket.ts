import { WebSocket } from 'ws';
import * as z from 'zod';

import { SECOND_MS } from '@/domain/durations';
import { clientIdSchema } from '@/schemas/common';
import { clientEventSchema, CloseCode } from '@/schemas/socket';

import { toRefusal, type Platform } from '../platform';
import { parseInput, parseJson, tooFrequent } from '../platform/refusal';
import { sendEvent, signIn, type SignedInConnection } from './connection';
import type { Dispatcher } from './dispatcher';
import { createEventBudget } from './eventBudget';
import type { LoginWatch } from './loginWatch';

const AUTH_TIMEOUT_MS = 5 * SECOND_MS;
// Past this much, a socket is not read until its earlier events have been handled.
const MAX_BACKLOG_BYTES = 256 * 1024;

// Enough of a refused event for its sender to know which one it was.
const envelopeSchema = z.object({
  type: z.string().max(64),
  clientId: clientIdSchema.optional().catch(undefined),
});

interface SocketServices {
  platform: Platform;
  dispatcher: Dispatcher;
  loginWatch: LoginWatch;
}

/** Takes one socket from its `auth` event to its close. */
export function serveSocket(
  socket: WebSocket,
  { platform, dispatcher, loginWatch }: SocketServices
): void {
  const { clock, logger } = platform;
  const spendEvent = createEventBudget(clock);
  const cancelAuthTimeout = clock.after(AUTH_TIMEOUT_MS, () => socket.close(CloseCode.authTimeout));
  let connection: SignedInConnection | undefined;
  let backlogBytes = 0;
  let lastStep = Promise.resolve();

  function inOrder(step: () => Promise<void>): void {
    lastStep = lastStep.then(step, step);
    platform.inBackground(lastStep);
  }

  function refuse(error: unknown, message?: unknown): void {
    const { type = null, clientId } = envelopeSchema.safeParse(message).data ?? {};
    const { body } = toRefusal(error, logger);
    sendEvent(socket, { type: 'refused', eventType: type, clientId, ...body });
  }

  async function open(token: string): Promise<void> {
    cancelAuthTimeout();
    if (socket.readyState !== WebSocket.OPEN) return;

    try {
      connection = await signIn(platform, socket, token);
      if (!connection) return;
      loginWatch.add(socket, connection);
      await dispatcher.open(connection);
      connection.send({ type: 'ready' });
    } catch (error) {
      // The token may well be good, so the app should come back with it.
      socket.close(CloseCode.restarting);
      throw error;
    }
  }

  async function handleText(text: string, waitMs: number): Promise<void> {
    let message: unknown;
    try {
      message = parseJson(text);
      const event = parseInput(clientEventSchema, message);
      if (waitMs > 0 && event.type !== 'heartbeat') throw tooFrequent(waitMs);

      if (connection) await dispatcher.event(connection, event);
      else if (event.type === 'auth') await open(event.token);
      else socket.close(CloseCode.signedOut);
    } catch (error) {
      refuse(error, message);
    }
  }

  function addToBacklog(bytes: number): void {
    backlogBytes += bytes;
    if (backlogBytes > MAX_BACKLOG_BYTES) socket.pause();
    else if (socket.isPaused) socket.resume();
  }

  function receiveText(data: Buffer): void {
    const verdict = spendEvent();
    if (verdict.kind === 'flood') return socket.close(CloseCode.flooding);

    addToBacklog(data.length);
    inOrder(() => {
      addToBacklog(-data.length);
      return handleText(data.toString(), verdict.kind === 'wait' ? verdict.waitMs : 0);
    });
  }

  function receiveFrame(frame: Buffer): void {
    try {
      if (connection) dispatcher.frame(connection, frame);
    } catch (error) {
      if (spendEvent().kind === 'flood') socket.close(CloseCode.flooding);
      else refuse(error);
    }
  }

  socket.on('message', (data: Buffer, isBinary) => {
    // A peer that was told to close can go on sending until the handshake times out.
    if (socket.readyState !== WebSocket.OPEN) return;
    if (isBinary) receiveFrame(data);
    else receiveText(data);
  });
  socket.on('error', (error) => logger.debug({ error }, 'socket failed'));
  socket.on('close', () => {
    cancelAuthTimeout();
    inOrder(async () => {
      loginWatch.remove(socket);
      if (connection) await dispatcher.close(connection);
    });
  });
}
