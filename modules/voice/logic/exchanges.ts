import { SECOND_MS } from '@/domain/durations';
import type { LangCode } from '@/domain/languages';
import { joinWords } from '@/lib/speech/words';
import { LEARNER_TEXT_MAX, type Turn } from '@/schemas/tutor';

/** Words that cut into Wren's answer this soon after the learner's last belong to the same turn. */
const SAME_TURN_MS = 6 * SECOND_MS;

// Leaves room for the words that a recogniser reports all at once.
const FULL_TURN_LENGTH = LEARNER_TEXT_MAX - 100;

/** One turn of the learner's, and Wren's answer to it. */
export interface Exchange {
  turnId: string;
  stage: 'open' | 'sent' | 'answering' | 'cutShort' | 'over';
  said: string;
  lastWordAtMs: number;
  /** Of the request that holds all of `said`, once there is one. */
  speechId: string | null;
  reply: string;
  saved: Turn['messages'] | null;
}

const UNANSWERED = { speechId: null, reply: '', saved: null };

export function isFull({ said }: Exchange): boolean {
  return said.length >= FULL_TURN_LENGTH;
}

export function changeLast(exchanges: Exchange[], changes: Partial<Exchange>): Exchange[] {
  const last = exchanges.at(-1);
  return last ? [...exchanges.slice(0, -1), { ...last, ...changes }] : exchanges;
}

function goesOn(exchange: Exchange, nowMs: number): boolean {
  if (exchange.stage === 'over' || isFull(exchange)) return false;
  if (exchange.stage === 'open' || exchange.stage === 'sent') return true;
  return nowMs - exchange.lastWordAtMs <= SAME_TURN_MS;
}

/** The learner begins to speak: either the last turn goes on, or a new one begins. */
export function withOpenTurn(exchanges: Exchange[], nowMs: number): Exchange[] {
  const last = exchanges.at(-1);
  if (last && goesOn(last, nowMs)) return changeLast(exchanges, { ...UNANSWERED, stage: 'open' });

  const turnId = `turn-${exchanges.length + 1}-${nowMs}`;
  return [...exchanges, { ...UNANSWERED, turnId, stage: 'open', said: '', lastWordAtMs: nowMs }];
}

/** After a failure or a drop, all that the server has not saved is sent again, as one turn. */
export function withUnsavedAsOne(exchanges: Exchange[], lang: LangCode): Exchange[] {
  const firstUnsaved = exchanges.findLastIndex(({ saved }) => saved !== null) + 1;
  const unsaved = exchanges.slice(firstUnsaved);
  const lastSent = unsaved.findLast(({ stage }) => stage !== 'open');
  if (!lastSent) return exchanges;

  const said = joinWords(lang, ...unsaved.map((exchange) => exchange.said));
  return [...exchanges.slice(0, firstUnsaved), { ...lastSent, ...UNANSWERED, stage: 'sent', said }];
}

export function wordsOf({ turnId, said }: Exchange) {
  return { turnId, text: said.slice(0, LEARNER_TEXT_MAX) };
}
