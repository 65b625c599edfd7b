import type { Phrase } from '../phrases';

export interface WrittenModule {
  /** Recognises the situation, as it is typed in any of the languages. */
  keywords: RegExp;
  steps: { prompt: Phrase; target: Phrase }[];
}
