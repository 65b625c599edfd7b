import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import english from '@/locales/en';

import type { Locale } from './locale';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof english;
  }
}

// Hermes has no `Intl.PluralRules`. Browsers do, and this line is left out of their bundle.
// eslint-disable-next-line @typescript-eslint/no-require-imports
if (process.env.EXPO_OS !== 'web') require('intl-pluralrules');

// A browser fetches only the one that it shows. Phones have them all in their bundle.
const TRANSLATIONS = {
  es: () => import('@/locales/es.json'),
  hi: () => import('@/locales/hi.json'),
  de: () => import('@/locales/de.json'),
  zh: () => import('@/locales/zh.json'),
  fr: () => import('@/locales/fr.json'),
  ja: () => import('@/locales/ja.json'),
};

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  resources: { en: english },
  initAsync: false,
  // React shows text as text, so escaping here would put `&amp;` on the screen.
  interpolation: { escapeValue: false },
});

export async function switchLocale({ lang, tag }: Locale): Promise<void> {
  if (lang !== 'en') {
    const { default: translation } = await TRANSLATIONS[lang]();
    for (const [namespace, texts] of Object.entries(translation)) {
      i18n.addResourceBundle(lang, namespace, texts);
    }
  }
  await i18n.changeLanguage(tag);
  if (process.env.EXPO_OS === 'web') document.documentElement.lang = lang;
}
