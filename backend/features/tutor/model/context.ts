import type { HistoryLine } from './learner';
import { toRequest, type Prompt } from './prompt';

/** Ollama's default. Past it, a server silently cuts the start of the prompt: the instructions. */
export const CONTEXT_TOKENS = 4096;

// Chat templates add a preamble of their own, and a few tokens around each message.
const TEMPLATE_TOKENS = 128;

const LETTERS_PER_TOKEN = 3;
const BYTES_PER_TOKEN = 2;
const WORD_OR_CHARACTER = / ?([a-z]+)|./gis;

/** Errs high, since the tokenizer is unknown: 1.5 tokens for a CJK or Devanagari character. */
export function estimateTokens(text: string): number {
  let tokens = 0;
  for (const [piece, word] of text.matchAll(WORD_OR_CHARACTER)) {
    tokens += word
      ? Math.ceil(word.length / LETTERS_PER_TOKEN)
      : Math.max(1, Buffer.byteLength(piece) / BYTES_PER_TOKEN);
  }
  return Math.ceil(tokens);
}

export type QuotedLine = { wren: string } | { learner: string };

/** Builds a prompt around the newest lines that leave room for the whole answer. */
export function fitHistory<Built extends Prompt>(
  history: readonly HistoryLine[],
  build: (conversation: QuotedLine[]) => Built
): Built {
  let spareTokens = countSpareTokens(build([]));
  const conversation: QuotedLine[] = [];
  for (const { role, text } of history.toReversed()) {
    const line = role === 'tutor' ? { wren: text } : { learner: text };
    spareTokens -= estimateTokens(`${JSON.stringify(line)},`);
    if (spareTokens < 0) break;
    conversation.unshift(line);
  }
  return build(conversation);
}

export function countSpareTokens(prompt: Prompt): number {
  const contents = toRequest(prompt).messages.map(({ content }) => content);
  return CONTEXT_TOKENS - TEMPLATE_TOKENS - prompt.maxTokens - estimateTokens(contents.join(''));
}
