import type { LangCode } from '@/domain/languages';

export interface SpeechRequest {
  text: string;
  lang: LangCode;
  /** 1 is the usual pace. */
  speed: number;
  signal: AbortSignal;
}

export interface TutorVoice {
  /** Those that it has a voice for. The learner's device speaks the others. */
  languages: LangCode[];
  /** Gives mono 16-bit PCM at 24 kHz as it is made. Throws a `SpeechError` unless it gave all. */
  speak(request: SpeechRequest): AsyncIterable<Uint8Array>;
}

/** Safe to log: it leaves out the speech server's own message, which may quote the text. */
export class SpeechError extends Error {
  override readonly name = 'SpeechError';

  constructor(problem: string) {
    super(`The speech server ${problem}`);
  }
}
