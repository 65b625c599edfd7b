/** The interests that the app offers. A profile may hold others, which are shown as written. */
export const SUGGESTED_INTERESTS = [
  'travel',
  'food',
  'music',
  'films',
  'books',
  'sport',
  'games',
  'technology',
  'art',
  'nature',
  'work',
  'family',
] as const;
export type SuggestedInterest = (typeof SUGGESTED_INTERESTS)[number];

export function isSuggestedInterest(interest: string): interest is SuggestedInterest {
  return SUGGESTED_INTERESTS.some((suggested) => suggested === interest);
}
