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

let stopCount = 0;

async function findLocale(lang: LangCode): Promise<string | undefined> {
  const listing = Speech.getAvailableVoicesAsync().catch(() => []);
  const voices = (await withinTime(systemClock, VOICE_LIST_WAIT_MS, listing)) ?? [];
  const locales = voices
    .map(({ language }) => language.replace('_', '-'))
    .filter((locale) => locale.split('-')[0] === lang && locale !== CANTONESE);
  return locales.find((locale) => locale === SPEECH_LOCALES[lang]) ?? locales[0];
}

export const speaker: Speaker = {
  hasVoice: async (lang) => (await findLocale(lang)) !== undefined,

  async say(text, { lang, rate }) {
    const stopCountAtStart = stopCount;
    const wasStopped = () => stopCount !== stopCountAtStart;
    // With no voice for the language, a device would read the text in that of its interface.
    const locale = await findLocale(lang);
    if (!locale) return false;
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
