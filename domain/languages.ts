export const LANG_CODES = ['en', 'es', 'hi', 'de', 'zh', 'fr', 'ja'] as const;
export type LangCode = (typeof LANG_CODES)[number];

export const NATIVE_NAMES: Record<LangCode, string> = {
  en: 'English',
  es: 'Español',
  hi: 'हिन्दी',
  de: 'Deutsch',
  zh: '中文',
  fr: 'Français',
  ja: '日本語',
};
