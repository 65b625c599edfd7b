import * as z from 'zod';

export const CORRECTION_CATEGORIES = [
  'grammar',
  'vocab',
  'spelling',
  'word_order',
  'other',
] as const;
export type CorrectionCategory = (typeof CORRECTION_CATEGORIES)[number];

export const correctionSchema = z.object({
  /** The learner's own words, exactly as they stand in the message. */
  original: z.string(),
  corrected: z.string(),
  reason: z.string(),
  category: z.enum(CORRECTION_CATEGORIES),
});
export type Correction = z.infer<typeof correctionSchema>;
