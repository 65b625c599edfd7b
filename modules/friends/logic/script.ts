import type { LangCode } from '@/domain/languages';

const DEVANAGARI = /[\u0900-\u097f]/;
const KANA = /[\u3040-\u30ff]/;
const HAN = /[\u4e00-\u9fff]/;

/**
 * A direct chat has no language, but these scripts need one to be drawn right. Characters that
 * Chinese and Japanese share go to whichever of the two comes first for the reader.
 */
export function langOfScript(text: string, readerLangs: LangCode[]): LangCode | undefined {
  if (DEVANAGARI.test(text)) return 'hi';
  if (KANA.test(text)) return 'ja';
  if (HAN.test(text)) return readerLangs.find((lang) => lang === 'ja' || lang === 'zh') ?? 'zh';
  return undefined;
}
