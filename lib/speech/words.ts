import type { LangCode } from '@/domain/languages';

export function isWrittenWithoutSpaces(lang: LangCode): boolean {
  return lang === 'zh' || lang === 'ja';
}

export function joinWords(lang: LangCode, ...parts: string[]): string {
  return parts
    .map((part) => part.trim())
    .filter(Boolean)
    .join(isWrittenWithoutSpaces(lang) ? '' : ' ');
}
