import { diffArrays } from 'diff/lib/diff/array.js';

export interface Run {
  text: string;
  isChanged: boolean;
}

// Chinese and Japanese have no spaces, so each of their characters counts as a word, as does each
// sign. Elsewhere a word keeps its marks: a Devanagari vowel cannot be drawn apart from its letter.
const WORD =
  /(?:(?![\p{sc=Han}\u3040-\u30ff])[\p{L}\p{N}][\p{M}\p{Join_Control}]*)+|\S(?:\p{M}|\p{Emoji_Modifier}|\u200d\S)*/gu;

/** Neighbouring changed words make one run, with the spaces between them. */
function toRuns(text: string, changedFlags: boolean[]): Run[] {
  const edges = [0];
  for (const [position, { 0: word, index }] of [...text.matchAll(WORD)].entries()) {
    if (!changedFlags[position]) continue;
    if (!changedFlags[position - 1]) edges.push(index);
    if (!changedFlags[position + 1]) edges.push(index + word.length);
  }
  return edges
    .map((start, edge) => ({ text: text.slice(start, edges[edge + 1]), isChanged: edge % 2 === 1 }))
    .filter((run) => run.text !== '');
}

/** Splits a sentence and its fix into runs that stayed and runs that changed. */
export function markChanges(original: string, corrected: string) {
  const changes = diffArrays(original.match(WORD) ?? [], corrected.match(WORD) ?? []);
  const flagsWithout = (side: 'added' | 'removed') =>
    changes
      .filter((change) => !change[side])
      .flatMap(({ value, added, removed }) => value.map(() => added || removed));

  return {
    original: toRuns(original, flagsWithout('added')),
    corrected: toRuns(corrected, flagsWithout('removed')),
  };
}
