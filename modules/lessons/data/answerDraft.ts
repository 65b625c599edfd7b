import { tidyText } from '@/domain/text';
import { readDraft, saveDraft } from '@/state/drafts';

/** An answer stays in its step's draft until it is judged, so that no failure or Paywall loses it. */
export function draftKeyOf(stepId: string): string {
  return `lesson:${stepId}`;
}

function asideKeyOf(stepId: string): string {
  return `lesson:${stepId}:aside`;
}

function append(key: string, text: string): void {
  saveDraft(key, `${readDraft(key)}\n${text}`.trim());
}

export function draftedAnswer(stepId: string): string {
  return tidyText(readDraft(draftKeyOf(stepId)));
}

export function addToDraft(stepId: string, words: string): void {
  append(draftKeyOf(stepId), words);
}

/** What had been typed is set aside until the spoken words have been judged. */
export function draftSpokenAnswer(stepId: string, words: string, spokenBefore: string): void {
  const earlier = draftedAnswer(stepId);
  if (earlier !== spokenBefore) append(asideKeyOf(stepId), earlier);
  saveDraft(draftKeyOf(stepId), words);
}

export function dropJudgedAnswer(stepId: string, judgedText: string | undefined): void {
  if (draftedAnswer(stepId) !== judgedText) return;
  saveDraft(draftKeyOf(stepId), readDraft(asideKeyOf(stepId)));
  saveDraft(asideKeyOf(stepId), '');
}
