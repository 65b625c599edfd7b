import type { LangCode } from '@/domain/languages';

/** Home greets in the language that is being learned, whatever the interface's is. */
export function greetingIn(lang: LangCode, name: string): string {
  return {
    en: `Hello, ${name}!`,
    es: `¡Hola, ${name}!`,
    hi: `नमस्ते, ${name}!`,
    de: `Hallo, ${name}!`,
    zh: `你好，${name}！`,
    fr: `Bonjour, ${name}\u00a0!`,
    ja: `こんにちは、${name}さん！`,
  }[lang];
}
