import { createInstance } from 'i18next';

import english from '@/locales/en';

/** The server's own words: mail, and the messages of refusals. Both are plain text. */
export const texts = createInstance();

void texts.init({
  resources: { en: english },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});
