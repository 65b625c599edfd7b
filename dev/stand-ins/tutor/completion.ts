import type { ServerResponse } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';

import { SECOND_MS } from '@/domain/durations';

export interface Pace {
  firstTokenMs: number;
  tokensPerSecond: number;
}

export const INSTANT: Pace = { firstTokenMs: 0, tokensPerSecond: Infinity };

/** A finish reason; or the server goes silent, breaks the connection, or closes it with no reason. */
export type Ending = 'stop' | 'length' | 'content_filter' | 'stall' | 'drop' | 'close';

interface Completion {
  tokens: readonly string[];
  ending: Ending;
  pace: Pace;
}

/** Roughly as a real model does: four ASCII characters, or one of any other kind. */
export function splitIntoTokens(text: string): string[] {
  return text.match(/\p{ASCII}{1,4}|./gsu) ?? [];
}

export async function streamCompletion(response: ServerResponse, completion: Completion) {
  response.writeHead(200, { 'content-type': 'text/event-stream' }).flushHeaders();
  for await (const content of atPace(completion)) {
    if (response.destroyed) return;
    response.write(toEvent({ delta: { content }, finish_reason: null }));
  }
  endStream(response, completion.ending);
}

export async function sendWholeCompletion(response: ServerResponse, completion: Completion) {
  let content = '';
  for await (const token of atPace(completion)) content += token;
  const choice = { index: 0, message: { role: 'assistant', content }, finish_reason: 'stop' };
  sendJson(response, 200, { object: 'chat.completion', choices: [choice] });
}

export function sendError(response: ServerResponse, status: number, message: string): void {
  sendJson(response, status, { error: { message } });
}

function sendJson(response: ServerResponse, status: number, body: object): void {
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
}

function endStream(response: ServerResponse, ending: Ending): void {
  if (ending === 'stall') return;
  if (ending === 'drop') response.socket?.end();
  else if (ending === 'close') response.end();
  else response.end(`${toEvent({ delta: {}, finish_reason: ending })}data: [DONE]\n\n`);
}

// Each token is due at a time counted from the start, so that late timers do not add up.
async function* atPace({ tokens, pace }: Completion) {
  const firstDueAtMs = performance.now() + pace.firstTokenMs;
  for (const [index, token] of tokens.entries()) {
    const waitMs = firstDueAtMs + (index * SECOND_MS) / pace.tokensPerSecond - performance.now();
    if (waitMs > 0) await sleep(waitMs);
    yield token;
  }
}

function toEvent(choice: object): string {
  const chunk = { object: 'chat.completion.chunk', choices: [{ index: 0, ...choice }] };
  return `data: ${JSON.stringify(chunk)}\n\n`;
}
