import { normalizeAnswer } from '@/domain/answers';
import type { Reading } from '@/schemas/lineHelp';

// The small ヵ and ヶ are left out: they abbreviate a kanji, and are read like one.
const KANA = 'ぁ-ゔァ-ヴー';
const SILENT = '\\s\\p{P}\\p{S}';
const RUN = new RegExp(`[${KANA}${SILENT}]+|[^${KANA}${SILENT}]+`, 'gu');
const NEEDS_READING = new RegExp(`[^${KANA}${SILENT}]`, 'u');
const ONLY_KANA = new RegExp(`^[${KANA}]+$`, 'u');
const ANY_KANA = new RegExp(`[${KANA}]`, 'gu');

const KATAKANA_OFFSET = 'ァ'.charCodeAt(0) - 'ぁ'.charCodeAt(0);
const MAX_KANA_PER_KANJI = 5;

// Models write these as they sound about as often as they copy them.
const SOUNDS: Record<string, string> = { は: '[はわ]', へ: '[へえ]', を: '[をお]', ー: '.' };

/** A way to read the runs so far, by the number of kana that it uses up. */
type Ways = Map<number, { pieces: Reading; isTheOnlyWay: boolean }>;

/**
 * Puts the kana over the kanji that they spell, a whole run at a time, as 二人 has no reading
 * character by character. Null unless the text's own kana are all in their places.
 */
export function lineUpKana(text: string, reading: string): Reading | null {
  const kana = toHiragana(normalizeAnswer(reading));
  if (!ONLY_KANA.test(kana)) return null;

  let ways: Ways = new Map([[0, { pieces: [], isTheOnlyWay: true }]]);
  for (const run of text.match(RUN) ?? []) ways = readOn(ways, run, kana);

  const whole = ways.get(kana.length);
  if (!whole) return null;
  return whole.isTheOnlyWay ? whole.pieces : [{ text, reading: kana }];
}

function readOn(ways: Ways, run: string, kana: string): Ways {
  const longer: Ways = new Map();
  for (const [start, { pieces, isTheOnlyWay }] of ways) {
    for (const length of possibleLengths(run, kana.slice(start))) {
      const end = start + length;
      const reading = NEEDS_READING.test(run) ? kana.slice(start, end) : null;
      longer.set(end, {
        pieces: [...pieces, { text: run, reading }],
        isTheOnlyWay: isTheOnlyWay && !longer.has(end),
      });
    }
  }
  return longer;
}

function possibleLengths(run: string, unusedKana: string): number[] {
  if (NEEDS_READING.test(run)) {
    const fewest = Math.ceil(run.length / 2);
    const most = Math.min(run.length * MAX_KANA_PER_KANJI, unusedKana.length);
    return Array.from({ length: most - fewest + 1 }, (_, extra) => fewest + extra);
  }
  const letters = toHiragana(run).match(ANY_KANA) ?? [];
  const sounds = letters.map((letter) => SOUNDS[letter] ?? letter).join('');
  return new RegExp(`^${sounds}`).test(unusedKana) ? [letters.length] : [];
}

function toHiragana(text: string): string {
  return text.replace(/[ァ-ヴ]/g, (kana) =>
    String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET)
  );
}
