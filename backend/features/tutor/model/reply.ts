import { withoutThoughts } from './output';
import { toPlainText, toSettledPlainText } from './plainText';

const GROWING_REPLY = /"reply"\s*:\s*"((?:[^"\\]|\\.)*)/s;

// Broken JSON may use single quotes or bare keys, and leave a quote in the reply unescaped. So
// there the reply ends only at a quote that is followed by the next key, or by the end.
const DAMAGED_REPLY = /\breply["']?\s*:\s*["'](.*)/is;
const QUOTE_BEFORE_KEY = /(?<!\\)["']\s*(?:,\s*\w+\s*:|,?\s*["']\w*["']?\s*(?::|$)).*/s;
const QUOTE_BEFORE_END = /(?<!\\)["'][\s,]*(?:[}\]`].*)?$/s;

const ESCAPE = /\\u([\da-fA-F]{4})|\\(?:u[\da-fA-F]*)?$|\\(.)/gs;
const ESCAPED_CHARACTERS: Record<string, string> = { n: '\n', r: '\r', t: '\t', b: '', f: ' ' };

const JSON_WITHOUT_PROSE = /^(?:null|true|false)$|\breply["']?\s*:/i;
// "Here is the JSON:" or "Corrections:" announces data, and is not said to the learner.
const ANNOUNCEMENT = /[^.!?。！？।]*[:：]$/;

/** As much of the reply as is safe to show. Prose waits for the end, as JSON may yet follow it. */
export function readGrowingReply(outputSoFar: string): string {
  const [, escaped = ''] = GROWING_REPLY.exec(withoutThoughts(outputSoFar)) ?? [];
  return toSettledPlainText(decodeEscapes(escaped));
}

/** The reply that can be saved from output that does not parse; empty if it holds none. */
export function salvageReply(output: string): string {
  const text = withoutThoughts(output);
  const [, fromReplyOn] = DAMAGED_REPLY.exec(text) ?? [];
  if (fromReplyOn !== undefined) {
    const escaped = fromReplyOn.replace(QUOTE_BEFORE_KEY, '').replace(QUOTE_BEFORE_END, '');
    return toPlainText(decodeEscapes(escaped));
  }

  const prose = toPlainText(text).replace(ANNOUNCEMENT, '');
  return /\p{L}/u.test(prose) && !JSON_WITHOUT_PROSE.test(prose) ? prose : '';
}

// JSON.parse would give up on the raw line breaks and the invented or unfinished escapes.
function decodeEscapes(escaped: string): string {
  return escaped.replace(ESCAPE, (_escape, hex: string | undefined, character: string = '') =>
    hex ? String.fromCharCode(parseInt(hex, 16)) : (ESCAPED_CHARACTERS[character] ?? character)
  );
}
