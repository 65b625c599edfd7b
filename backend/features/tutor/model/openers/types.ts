import type { SuggestedInterest } from '@/domain/interests';

/** One line each for the A, B and C levels. */
type ByBand = readonly [beginner: string, intermediate: string, advanced: string];

export interface Openers {
  /** Stands before the question, with whatever space the language puts between sentences. */
  greeting: ByBand;
  questions: Record<SuggestedInterest | 'general' | 'rolePlay', ByBand>;
}
