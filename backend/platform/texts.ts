import { createInstance } from 'i18next';

import { ALL_TEXTS } from '@/locales';

/** The server's own words: mail, and the messages of refusals. Both are plain text. */
export const texts = createInstance();

void texts.init({
  resources: ALL_TEXTS,
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});
