import { LANG_CODES, type LangCode } from '@/domain/languages';
import type { Speaker } from '@/lib/ports/speaker';

interface SpeakerStandIn extends Speaker {
  voices: LangCode[];
  /** All that it has begun to say, oldest first. */
  said: { text: string; lang: LangCode; rate: number }[];
  isSpeaking(): boolean;
  /** Reports the line as finished, which it never does by itself. */
  finish(): void;
}

export function createSpeakerStandIn(): SpeakerStandIn {
  let reportEnd: ((wasSaid: boolean) => void) | null = null;

  function finish(): void {
    reportEnd?.(true);
    reportEnd = null;
  }

  const standIn: SpeakerStandIn = {
    voices: [...LANG_CODES],
    said: [],
    isSpeaking: () => reportEnd !== null,
    hasVoice: async (lang) => standIn.voices.includes(lang),
    async say(text, options) {
      if (!standIn.voices.includes(options.lang)) return false;
      standIn.said.push({ text, ...options });
      return new Promise((resolve) => (reportEnd = resolve));
    },
    finish,
    stop: finish,
  };
  return standIn;
}
