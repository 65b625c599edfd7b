import type { LangCode } from '@/domain/languages';
import { ALL_TEXTS } from '@/locales';

export const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flatten(texts: object, prefix: string): [string, string][] {
  return Object.entries(texts).flatMap(([name, text]) =>
    typeof text === 'string' ? [[prefix + name, text]] : flatten(text, `${prefix}${name}.`)
  );
}

/** A language's texts by their full keys, such as `billing:paywall.minutes_one`. */
export function textsIn(lang: LangCode) {
  const namespaces = Object.entries(ALL_TEXTS[lang]);
  return new Map(namespaces.flatMap(([namespace, texts]) => flatten(texts, `${namespace}:`)));
}
