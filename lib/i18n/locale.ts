import { LANG_CODES, type LangCode } from '@/domain/languages';

export const LANG_CHOICES = ['device', ...LANG_CODES] as const;
export type LangChoice = (typeof LANG_CHOICES)[number];

interface DeviceLocale {
  languageCode: string | null;
  regionCode: string | null;
}

export interface Locale {
  lang: LangCode;
  /** With the device's region, such as `en-GB`, which dates and numbers follow. */
  tag: string;
}

/** `deviceLocales` are in the owner's order of preference. */
export function pickLocale(choice: LangChoice, deviceLocales: DeviceLocale[]): Locale {
  const candidates = choice === 'device' ? LANG_CODES : ([choice] as const);

  for (const { languageCode, regionCode } of deviceLocales) {
    const lang = candidates.find((candidate) => candidate === languageCode);
    if (lang) return { lang, tag: regionCode ? `${lang}-${regionCode}` : lang };
  }
  const lang = choice === 'device' ? 'en' : choice;
  return { lang, tag: lang };
}
