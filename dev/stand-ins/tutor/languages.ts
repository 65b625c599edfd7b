import * as z from 'zod';

import { ENGLISH_NAMES } from '@/backend/features/tutor/model';
import { LANG_CODES, type LangCode } from '@/domain/languages';
import { langSchema } from '@/schemas/common';

/** Reads a language as prompts name it: `Spanish` gives `es`. */
export const languageNameSchema = z
  .string()
  .transform((name) => LANG_CODES.find((lang) => ENGLISH_NAMES[lang] === name))
  .pipe(langSchema);

const anyWordOf = (words: string) =>
  new RegExp(`(?<!\\p{L})(?:${words.replaceAll(' ', '|')})(?!\\p{L})`, 'giu');

const TELLTALES: Record<LangCode, RegExp> = {
  en: anyWordOf('i am the is are you my and to like have what how where want hello thank please'),
  es: anyWordOf('yo soy estoy el la es y mi me gusta tengo qué cómo dónde quiero hola gracias por'),
  hi: /\p{Script=Devanagari}+/gu,
  de: anyWordOf('ich bin am der die das ist und mein habe wie wo möchte nicht hallo danke bitte'),
  zh: /\p{Script=Han}/gu,
  fr: anyWordOf('je j suis le la est et mon aime ai où comment voudrais pas bonjour merci vous'),
  ja: /[\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Han}]/gu,
};

/** The candidate that the text looks most like; the first, if none stands out. */
export function guessLanguage(text: string, candidates: [LangCode, ...LangCode[]]): LangCode {
  const likeness = (lang: LangCode) => text.match(TELLTALES[lang])?.length ?? 0;
  return candidates.reduce((best, lang) => (likeness(lang) > likeness(best) ? lang : best));
}

export function joinSentences(sentences: string[], lang: LangCode): string {
  return sentences.join(lang === 'zh' || lang === 'ja' ? '' : ' ');
}
