import { firstProblem, type ProfileDraft } from './profileDraft';

export const FIRST_STEPS = [
  { number: 1, name: 'about', fields: ['displayName', 'spokenLangs'] },
  { number: 2, name: 'learning', fields: ['learning'] },
  { number: 3, name: 'interests', fields: ['interests', 'isAdult'] },
] as const;
type Step = (typeof FIRST_STEPS)[number];

/** The step that the address asks for, unless an earlier one is unfinished. */
export function stepToShow(asked: number, draft: ProfileDraft): Step {
  const reached = FIRST_STEPS.filter((step) => step.number <= asked);
  const unfinished = reached.find((step) => firstProblem(draft, step.fields));
  return unfinished ?? reached.at(-1) ?? FIRST_STEPS[0];
}
