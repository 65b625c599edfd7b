import { diffArrays } from 'diff';

import type { Correction } from '@/schemas/corrections';

import type { Sentence } from './sentences';

export type Card = Pick<Correction, 'original' | 'corrected'>;

/** A run of changed words, such as `['-soy', '+estoy']`. */
type Edit = string[];

// Chinese and Japanese have no spaces, so each of their characters counts as a word.
const WORD_OR_SIGN = /[\p{Script=Latin}\p{Script=Devanagari}\d]+|\S/gu;

/** Some card removes or adds a word that an accepted version removes or adds too. */
export function catchesMistake(sentence: Sentence, cards: readonly Card[]): boolean {
  const wanted = new Set(wantedEdits(sentence).flat());
  return offeredEdits(cards).some((edit) => edit.some((change) => wanted.has(change)));
}

/** Some card changes a run of words exactly as an accepted version does. */
export function makesSameFix(sentence: Sentence, cards: readonly Card[]): boolean {
  const wanted = new Set(wantedEdits(sentence).map((edit) => edit.join(' ')));
  return offeredEdits(cards).some((edit) => wanted.has(edit.join(' ')));
}

function wantedEdits({ text, corrected }: Sentence): Edit[] {
  return corrected.flatMap((version) => findEdits(text, version));
}

function offeredEdits(cards: readonly Card[]): Edit[] {
  return cards.flatMap(({ original, corrected }) => findEdits(original, corrected));
}

function findEdits(before: string, after: string): Edit[] {
  const edits: Edit[] = [[]];
  for (const { added, removed, value } of diffArrays(toWords(before), toWords(after))) {
    const sign = added ? '+' : '-';
    if (added || removed) edits.at(-1)?.push(...value.map((word) => sign + word));
    else edits.push([]);
  }
  return edits.filter((edit) => edit.length > 0);
}

function toWords(text: string): string[] {
  return text.match(WORD_OR_SIGN) ?? [];
}
