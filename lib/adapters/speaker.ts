import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { systemClock } from '@/domain/clock';
import { SECOND_MS } from '@/domain/durations';
import type { LangCode } from '@/domain/languages';
import type { Speaker } from '@/lib/ports/speaker';
import { SPEECH_LOCALES } from '@/lib/speech/locales';
import { withinTime } from '@/lib/withinTime';

// A browser with no voices never answers.
const VOICE_LIST_WAIT_MS = 3 * SECOND_MS;
const CANTONESE = 'zh-HK';

let knownLocales: Promise<string[]> | undefined;
let stopCount = 0;

async function listLocales(): Promise<string[]> {
  const listing = Speech.getAvailableVoicesAsync().catch(() => []);
  const voices = (await withinTime(systemClock, VOICE_LIST_WAIT_MS, listing)) ?? [];
  return voices.map(({ language }) => language.replace('_', '-'));
}

async function findLocale(lang: LangCode): Promise<string | undefined> {
  knownLocales ??= listLocales();
  const fits = (locale: string) => locale.split('-')[0] === lang && locale !== CANTONESE;
  const locales = (await knownLocales).filter(fits);
  return locales.find((locale) => locale === SPEECH_LOCALES[lang]) ?? locales[0];
}

export const speaker: Speaker = {
  async hasVoice(lang) {
    knownLocales = listLocales();
    return (await findLocale(lang)) !== undefined;
  },

  async say(text, { lang, rate }) {
    const stopCountAtStart = stopCount;
    const wasStopped = () => stopCount !== stopCountAtStart;
    // With no voice for the language, a device would read the text in that of its interface.
    const locale = await findLocale(lang);
    if (!locale) {
      // The learner may now go and add one.
      knownLocales = undefined;
      return false;
    }
    if (wasStopped()) return true;

    return new Promise((resolve) => {
      Speech.speak(text, {
        // On Android, expo-speech takes the whole tag for the name of a language.
        language: Platform.OS === 'android' ? lang : locale,
        rate,
        onDone: () => resolve(true),
        onStopped: () => resolve(true),
        // A browser reports a stop as an error.
        onError: () => resolve(wasStopped()),
      });
    });
  },

  stop() {
    stopCount += 1;
    void Speech.stop();
  },
};
