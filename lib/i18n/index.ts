import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import english from '@/locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof english;
  }
}

// Hermes has no `Intl.PluralRules`. Browsers do, and this line is left out of their bundle.
// eslint-disable-next-line @typescript-eslint/no-require-imports
if (process.env.EXPO_OS !== 'web') require('intl-pluralrules');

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
