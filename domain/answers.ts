// Typed for an apostrophe. They go first, because NFKC would turn ´ into an accent on a letter.
const APOSTROPHE_LOOKALIKES = /[´`ʼ]/g;
// Unicode counts ~ and | as symbols, but people type them for 〜 and ।.
const SPACING_AND_PUNCTUATION = /[\s\p{P}\p{Cf}~|]/gu;

/** Drops case, width, spacing and punctuation. Marks stay: `año` is not `ano`. */
export function normalizeAnswer(text: string): string {
  return text
    .replace(APOSTROPHE_LOOKALIKES, '')
    .normalize('NFKC')
    .toLowerCase()
    .replace(SPACING_AND_PUNCTUATION, '')
    .normalize('NFC');
}

export function isSameAnswer(one: string, other: string): boolean {
  return normalizeAnswer(one) === normalizeAnswer(other);
}
