import { diffArrays } from 'diff/lib/diff/array.js';

export interface Run {
  text: string;
  isChanged: boolean;
}

// Chinese and Japanese have no spaces, so each of their characters counts as a word. Elsewhere a
// word keeps its marks: a Devanagari vowel sign cannot be drawn apart from its consonant.
const TOKEN =
  /(?:(?![\p{sc=Han}\u3040-\u30ff])[\p{L}\p{N}][\p{M}\p{Join_Control}]*)+|\s+|\S(?:\p{M}|\p{Emoji_Modifier}|\u200d\S)*/gu;

function tokens(text: string): string[] {
  return text.match(TOKEN) ?? [];
}

/** Splits a sentence and its fix into runs that stayed and runs that changed. */
export function markChanges(
  original: string,
  corrected: string
): Record<'original' | 'corrected', Run[]> {
  const changes = diffArrays(tokens(original), tokens(corrected));
  const runsWithout = (side: 'added' | 'removed') =>
    changes
      .filter((change) => !change[side])
      .map(({ value, added, removed }) => ({ text: value.join(''), isChanged: added || removed }));
  return { original: runsWithout('added'), corrected: runsWithout('removed') };
}
