import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

import { INSTANT, sendError, sendWholeCompletion, streamCompletion, type Pace } from './completion';
import { readRequest, type TutorRequest } from './request';
import { createScript, toTokens, type Script } from './script';

const MAX_RECORDED_REQUESTS = 1000;

interface StandInTutorOptions {
  port?: number;
  /** Left out, the whole answer comes at once. */
  pace?: Pace;
}

export interface StandInTutor extends Omit<Script, 'takeNext'> {
  /** What `TUTOR_URL` would be. */
  url: string;
  /** The latest calls, oldest first. */
  requests: TutorRequest[];
  close(): Promise<void>;
}

/** An OpenAI-compatible server that answers from tables, so that the real adapter always runs. */
export async function startStandInTutor(options: StandInTutorOptions = {}): Promise<StandInTutor> {
  const requests: TutorRequest[] = [];
  const { takeNext, ...script } = createScript();

  async function answer(incoming: IncomingMessage, response: ServerResponse): Promise<void> {
    if (incoming.url !== '/v1/chat/completions') return sendError(response, 404, 'Not found');
    const request = readRequest(await json(incoming), incoming.headers.authorization);
    requests.push(request);
    if (requests.length > MAX_RECORDED_REQUESTS) requests.shift();

    const call = await takeNext();
    if (call.status) return sendError(response, call.status, 'A scripted refusal');
    const send = request.body.stream ? streamCompletion : sendWholeCompletion;
    await send(response, {
      tokens: toTokens(call, request),
      ending: call.ending ?? 'stop',
      pace: call.pace ?? options.pace ?? INSTANT,
    });
  }

  // It never closes an idle connection, which a busy client might be about to use.
  const server = createServer({ keepAliveTimeout: 0 }, (incoming, response) => {
    answer(incoming, response).catch((error: unknown) => sendError(response, 400, String(error)));
  });
  await once(server.listen(options.port ?? 0, '127.0.0.1'), 'listening');
  // Only a server on a pipe has a string for its address.
  const { port } = server.address() as AddressInfo;

  return {
    ...script,
    url: `http://127.0.0.1:${port}/v1`,
    requests,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
