import type { LangCode } from '@/domain/languages';
import { tidyText } from '@/domain/text';
import { joinWords } from '@/lib/speech/words';
import type { ReviewCard } from '@/schemas/review';

import { isRightAnswer } from './checkAnswer';

/** Kept apart, so that speaking again replaces only what was spoken. */
export interface AnswerDraft {
  typed: string;
  spoken: string;
}

export function textOf({ typed, spoken }: AnswerDraft, lang: LangCode): string {
  return spoken === '' ? typed : joinWords(lang, typed, spoken);
}

/** Speech may be the whole answer, or finish what was typed. */
export function isRightDraft(draft: AnswerDraft, card: ReviewCard): boolean {
  if (draft.spoken !== '' && isRightAnswer(draft.spoken, 'spoken', card)) return true;
  return isRightAnswer(tidyText(textOf(draft, card.lang)), 'typed', card);
}
