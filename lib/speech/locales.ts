import type { LangCode } from '@/domain/languages';

/** The variety of each language that is listened for and spoken. */
export const SPEECH_LOCALES: Record<LangCode, string> = {
  en: 'en-US',
  es: 'es-ES',
  hi: 'hi-IN',
  de: 'de-DE',
  zh: 'zh-CN',
  fr: 'fr-FR',
  ja: 'ja-JP',
};
