import { ANSWERS_TO_ANYTHING } from '../phrases';
import { TOPICS } from '../topics';
import { conversationInputSchema } from './conversation';

const HINT_COUNT = 3;

export function respondToHints(input: unknown) {
  const { language, explainIn, conversation } = conversationInputSchema.parse(input);
  const lastLine = conversation.at(-1)?.wren ?? '';
  const topic = TOPICS.find(({ question }) => lastLine.endsWith(question[language]));
  const answers = [...(topic?.answers ?? []), ...ANSWERS_TO_ANYTHING].slice(0, HINT_COUNT);
  return {
    hints: answers.map((answer) => ({ text: answer[language], meaning: answer[explainIn] })),
  };
}
