export { askForJson } from './askForJson';
export { askForHints, type Hint } from './hints';
export { ENGLISH_NAMES, type HistoryLine, type LearnerContext } from './learner';
export { chooseOpener } from './openers';
export { toPlainText } from './plainText';
export type { Prompt } from './prompt';
export { askForTurn } from './turn';
export type { TutorTurn } from './turnOutput';
