import { isSameAnswer, normalizeAnswer } from '@/domain/answers';
import { FINAL_FULL_STOP } from '@/domain/text';
import type { ReviewCard } from '@/schemas/review';
import type { InputMode } from '@/schemas/tutor';

// The keyboard chooses the shape of these.
const APOSTROPHES = /[’‘´`ʼ]/g;
const QUOTES = /[“”„«»]/g;
const DASHES = /[‐–—]/g;
const WORD = /[\p{L}\p{M}]+/gu;

type Mistake = Pick<ReviewCard, 'original' | 'corrected' | 'source'>;

/** Each letter, and the marks and spacing around it. Texts that are the same answer line up. */
function detailsOf(text: string): string[] {
  const plain = text.trim().replace(APOSTROPHES, "'").replace(QUOTES, '"').replace(DASHES, '-');
  const details: string[] = [];
  let marks = '';
  let spacing = '';

  for (const character of plain.normalize('NFKC')) {
    if (/\s/.test(character)) spacing = ' ';
    else if (normalizeAnswer(character) === '') marks += character;
    else {
      details.push(marks, spacing, character);
      marks = '';
      spacing = '';
    }
  }
  return [...details, marks, spacing];
}

function placesChanged(original: string, corrected: string): number[] {
  const before = detailsOf(original);
  return detailsOf(corrected).flatMap((detail, place) => (detail === before[place] ? [] : place));
}

function mendsDetails(answer: string, { original, corrected }: Mistake): boolean {
  // A fix often adds a full stop in passing. It is asked for only if it was the whole mistake.
  const besidesStop = placesChanged(
    original.replace(FINAL_FULL_STOP, ''),
    corrected.replace(FINAL_FULL_STOP, '')
  );
  const places = besidesStop.length > 0 ? besidesStop : placesChanged(original, corrected);
  const given = detailsOf(answer);
  const wanted = detailsOf(corrected);
  return places.every((place) => given[place] === wanted[place]);
}

function wordsOf(text: string): string[] {
  return text.normalize('NFKC').match(WORD) ?? [];
}

/** For a fix that changes words too. Its first word is left out, as it is capitalised in passing. */
function mendsCase(answer: string, { original, corrected }: Mistake): boolean {
  const written = wordsOf(original);
  const wasMiscased = (word: string) =>
    !written.includes(word) && written.some((other) => isSameAnswer(other, word));

  const given = wordsOf(answer);
  return wordsOf(corrected)
    .slice(1)
    .filter(wasMiscased)
    .every((word) => given.includes(word));
}

/** Case, spacing and punctuation count only in a typed answer, and only where they were wrong. */
export function isRightAnswer(answer: string, mode: InputMode, mistake: Mistake): boolean {
  if (!isSameAnswer(answer, mistake.corrected)) return false;
  if (mode === 'spoken' || mistake.source === 'spoken') return true;

  const wasOnlyDetails = isSameAnswer(mistake.original, mistake.corrected);
  return wasOnlyDetails ? mendsDetails(answer, mistake) : mendsCase(answer, mistake);
}
