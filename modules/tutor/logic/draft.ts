import type { Hint } from '@/schemas/tutor';

/** A hint takes the place of another hint, and never of the learner's own words. */
export function draftWithHint(draft: string, chosen: string, offered: Hint[]): string {
  const earlier = offered.find(({ text }) => draft.endsWith(text));
  const ownWords = draft.slice(0, draft.length - (earlier?.text.length ?? 0)).trimEnd();
  return ownWords ? `${ownWords} ${chosen}` : chosen;
}
