import { countGraphemes } from 'unicode-segmenter/grapheme';

// PostgreSQL refuses NUL, and model servers refuse half of a surrogate pair.
const UNPRINTABLE = /(?![\n\t])[\p{Cc}\p{Cs}]/gu;
const ONLY_INVISIBLE = /^[\s\p{Cf}]*$/u;

// One character can carry any number of marks, and a text of such would outgrow a request.
const MAX_UTF16_UNITS_PER_CHARACTER = 16;

export const FINAL_FULL_STOP = /\s*[.。।]$/;

/** Counts as people do: a family emoji, or a letter with its marks, is one character. */
export function countCharacters(text: string): number {
  return Math.max(countGraphemes(text), Math.ceil(text.length / MAX_UTF16_UNITS_PER_CHARACTER));
}

/** Gives the same text for the same words, whichever keyboard or clipboard they came from. */
export function tidyText(text: string): string {
  const tidied = text.replace(/\r\n?/g, '\n').replace(UNPRINTABLE, '').normalize('NFC').trim();
  return ONLY_INVISIBLE.test(tidied) ? '' : tidied;
}

export function tidyLine(text: string): string {
  return tidyText(text).replace(/\s+/g, ' ');
}
