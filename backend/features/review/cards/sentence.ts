import type { PastMistake } from '../../tutor';

const SENTENCES = new Intl.Segmenter('en', { granularity: 'sentence' });

export interface CorrectedLine {
  text: string;
  /** What the line's other corrections quote. */
  otherQuotes: string[];
}

/**
 * Some models quote only the faulty words, which alone are no question. They stay alone where their
 * place is in doubt, or where the right answer would then hold another mistake.
 */
export function inItsSentence(
  mistake: PastMistake,
  { text, otherQuotes }: CorrectedLine
): PastMistake {
  const start = text.indexOf(mistake.original);
  const end = start + mistake.original.length;
  const sentences = SENTENCES.segment(text);
  const first = sentences.containing(start);
  const last = sentences.containing(end - 1);
  if (!first || !last || start !== text.lastIndexOf(mistake.original)) return mistake;

  const before = text.slice(first.index, start).trimStart();
  const after = text.slice(end, last.index + last.segment.length).trimEnd();
  const original = before + mistake.original + after;
  const addsWords = /\p{L}/u.test(before + after);
  const hasOtherMistake = otherQuotes.some((quote) => original.includes(quote));
  if (!addsWords || hasOtherMistake) return mistake;
  return { original, corrected: before + mistake.corrected + after };
}
