import type { LangCode } from '@/domain/languages';
import type { Correction } from '@/schemas/corrections';

import { joinSentences } from '../languages';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { hi } from './hi';
import { ja } from './ja';
import { MISTAKE_KINDS, type MistakeRule } from './kinds';
import { zh } from './zh';

const RULES: Record<LangCode, MistakeRule[]> = { en, es, hi, de, zh, fr, ja };
const SENTENCE = /[^.!?。！？।\n]+[.!?。！？।]*/g;

/** One correction for each sentence that holds a mistake from the tables. */
export function findMistakes(text: string, lang: LangCode, explainLang: LangCode): Correction[] {
  return (text.match(SENTENCE) ?? []).flatMap((sentence) => {
    const original = sentence.trim();
    const { corrected, kinds } = applyRules(original, RULES[lang]);
    const [firstKind] = kinds;
    if (!firstKind) return [];
    const reason = joinSentences(
      kinds.map(({ reasons }) => reasons[explainLang]),
      explainLang
    );
    return { original, corrected, reason, category: firstKind.category };
  });
}

function applyRules(sentence: string, rules: MistakeRule[]) {
  const found = new Set<keyof typeof MISTAKE_KINDS>();
  let corrected = sentence;
  for (const [kind, pattern, fix] of rules) {
    if (!pattern.test(corrected)) continue;
    corrected = keepOpeningCapital(corrected, corrected.replace(pattern, fix));
    found.add(kind);
  }
  return { corrected, kinds: [...found].map((kind) => MISTAKE_KINDS[kind]) };
}

function keepOpeningCapital(before: string, after: string): string {
  if (!/^\P{L}*\p{Lu}/u.test(before)) return after;
  return after.replace(/\p{L}/u, (letter) => letter.toUpperCase());
}
