import type { LangCode } from '@/domain/languages';

import { fixKey, NO_MISTAKE } from '../entries';
import { describeLearner, ENGLISH_NAMES, type LearnerContext } from '../learner';
import { EXAMPLE_REASONS } from './reasons';
import { EXAMPLE_TEXTS, type Exchange, type Mistake } from './texts';

interface Example extends Exchange {
  /** What the text answers when it is shown in a lesson. */
  lesson: { task: string; doesTask: boolean };
  // Left out of a good text in the target language.
  writtenIn?: LangCode;
  corrected?: string;
  reason?: string;
}

const AFTER_FIRST_EXCLAMATION = /(?<=[!！]).*/;

export function turnExamples(learner: LearnerContext) {
  return chooseExamples(learner).map((example) => toMessages(example, learner));
}

/** The same texts as answers to a lesson's tasks, where the next step asks the next question. */
export function lessonExamples(learner: LearnerContext) {
  return chooseExamples(learner).map((example) => {
    const { task, doesTask } = example.lesson;
    const { input, answer } = toMessages(example, learner);
    const { reply, ...feedback } = answer;
    const reaction = reply.replace(AFTER_FIRST_EXCLAMATION, '');
    return { input: { task, ...input }, answer: { reply: reaction, doesTask, ...feedback } };
  });
}

/** A text in a known language, then good and faulty ones. */
function chooseExamples({ lang, explainLang, knownLangs }: LearnerContext): Example[] {
  const { shared, casual, wordy, question, tense, agreement } = EXAMPLE_TEXTS[lang];
  const reasons = EXAMPLE_REASONS[explainLang ?? lang];
  const examples: Example[] = [
    { ...casual, lesson: misses('Order a coffee.') },
    { ...fixed(tense, reasons.tense(tense)), lesson: does('Say what you bought.') },
    { ...wordy, lesson: misses('Ask what time it is.') },
    { ...question, lesson: does('Ask about books.') },
    { ...fixed(agreement, reasons.agreement(agreement)), lesson: does('Thank someone.') },
  ];
  const knownLang = knownLangs.find((known) => known !== lang);
  if (knownLang) {
    examples.unshift({
      text: EXAMPLE_TEXTS[knownLang].shared.text,
      reply: shared.reply,
      writtenIn: knownLang,
      corrected: shared.text,
      lesson: does('Say which pet you have.'),
    });
  }
  return examples;
}

const does = (task: string) => ({ task, doesTask: true });
const misses = (task: string) => ({ task, doesTask: false });

function fixed({ text, reply, wrong, right }: Mistake, reason: string) {
  return { text, reply, corrected: text.replace(wrong, right), reason };
}

function toMessages(example: Example, learner: LearnerContext) {
  const { text, reply, writtenIn = learner.lang, corrected = text, reason = '' } = example;
  const entry = {
    original: text,
    writtenIn: ENGLISH_NAMES[writtenIn],
    [fixKey(learner.lang)]: corrected,
    category: reason ? 'grammar' : NO_MISTAKE,
    explainIn: describeLearner(learner).explainIn,
    reason,
  };
  return { input: { text }, answer: { reply, corrections: [entry] } };
}
