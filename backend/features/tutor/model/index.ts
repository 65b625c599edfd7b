export { askForJson } from './askForJson';
export { askForHints } from './hints';
export {
  ENGLISH_NAMES,
  meaningLang,
  type HistoryLine,
  type LearnerContext,
  type PastMistake,
} from './learner';
export { chooseOpener } from './openers';
export { toPlainText } from './plainText';
export type { Prompt } from './prompt';
export { askForReading } from './readings/ask';
export { lineUpKana } from './readings/furigana';
export { spellOut } from './readings/lineUp';
export { askForTranslation } from './translation';
export { askForTurn } from './turn';
export type { TutorTurn } from './turnOutput';
