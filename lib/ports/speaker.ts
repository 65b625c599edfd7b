import type { LangCode } from '@/domain/languages';

/** The device's own voices. */
export interface Speaker {
  hasVoice(lang: LangCode): Promise<boolean>;
  /**
   * `rate` 1 is the usual pace. False if the text could not be said. Some devices never report that
   * they have finished, so bound the wait.
   */
  say(text: string, options: { lang: LangCode; rate: number }): Promise<boolean>;
  stop(): void;
}
