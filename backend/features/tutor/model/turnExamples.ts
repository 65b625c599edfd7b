import type { LangCode } from '@/domain/languages';

import { describeLearner, ENGLISH_NAMES, type LearnerContext } from './learner';

interface Exchange {
  text: string;
  reply: string;
}

interface Example extends Exchange {
  kind: keyof typeof TASKS;
  writtenIn: LangCode;
  corrected: string;
  reason: string;
}

interface ExampleSet {
  /** Every language makes the same mistakes, so that any set's `reason` explains any other's. */
  wrong: Exchange & { corrected: string };
  reason: string;
  right: Exchange;
  /** Means the same in every language, so that any set's translates any other's. */
  shared: Exchange;
}

const EXAMPLES: Record<LangCode, ExampleSet> = {
  en: {
    wrong: {
      text: 'Last week I buy a new bike and it is realy fast.',
      corrected: 'Last week I bought a new bike and it is really fast.',
      reply: 'How nice! What colour is it?',
    },
    reason: 'A finished action takes the past tense, and one word was misspelled.',
    right: {
      text: 'Yeah, my sister lives by the sea and I visit her a lot.',
      reply: 'Lucky you! What do you do there?',
    },
    shared: { text: 'I have a cat.', reply: 'I love cats! What is its name?' },
  },
  es: {
    wrong: {
      text: 'La semana pasada compro una bici y es muy rapida.',
      corrected: 'La semana pasada compré una bici y es muy rápida.',
      reply: '¡Qué bien! ¿De qué color es?',
    },
    reason: 'Una acción terminada va en pasado, y una palabra estaba mal escrita.',
    right: {
      text: 'Mi hermana vive cerca del mar y yo la visito mucho.',
      reply: '¡Qué suerte! ¿Qué haces allí?',
    },
    shared: { text: 'Tengo un gato.', reply: '¡Me encantan los gatos! ¿Cómo se llama?' },
  },
  hi: {
    wrong: {
      text: 'पिछले साल मैं साइकिल लेता हूँ। वह बहुत अछी है।',
      corrected: 'पिछले साल मैंने साइकिल ली। वह बहुत अच्छी है।',
      reply: 'बहुत बढ़िया! वह किस रंग की है?',
    },
    reason: 'बीते काम के लिए भूतकाल आता है, और एक वर्तनी गलत थी।',
    right: { text: 'मेरी बहन समुद्र के पास रहती है।', reply: 'वाह! आप वहाँ क्या करते हैं?' },
    shared: { text: 'मेरे पास एक बिल्ली है।', reply: 'अच्छा! उसका नाम क्या है?' },
  },
  de: {
    wrong: {
      text: 'Letzte Woche kaufe ich ein Rad und es ist ser schnell.',
      corrected: 'Letzte Woche kaufte ich ein Rad und es ist sehr schnell.',
      reply: 'Wie schön! Welche Farbe hat es?',
    },
    reason: 'Abgeschlossenes steht in der Vergangenheit, und ein Wort war falsch geschrieben.',
    right: {
      text: 'Meine Schwester wohnt am Meer und ich besuche sie oft.',
      reply: 'Hast du ein Glück! Was macht ihr dort?',
    },
    shared: { text: 'Ich habe eine Katze.', reply: 'Ich liebe Katzen! Wie heißt sie?' },
  },
  zh: {
    wrong: {
      text: '上个星期我会买一辆自行车，它很票亮。',
      corrected: '上个星期我买了一辆自行车，它很漂亮。',
      reply: '真好！是什么颜色的？',
    },
    reason: '已经完成的动作要用过去的形式，还有一个词写错了。',
    right: { text: '我姐姐住在海边，我常常去看她。', reply: '真不错！你们在那儿做什么？' },
    shared: { text: '我有一只猫。', reply: '我很喜欢猫！它叫什么名字？' },
  },
  fr: {
    wrong: {
      text: "La semaine dernière, j'achète un vélo et il est tres rapide.",
      corrected: "La semaine dernière, j'ai acheté un vélo et il est très rapide.",
      reply: 'Super ! Il est de quelle couleur ?',
    },
    reason: 'Une action terminée se met au passé, et un mot était mal orthographié.',
    right: {
      text: 'Ma sœur habite près de la mer et je vais souvent la voir.',
      reply: 'Quelle chance ! Que faites-vous là-bas ?',
    },
    shared: { text: "J'ai un chat.", reply: "J'adore les chats ! Comment s'appelle-t-il ?" },
  },
  ja: {
    wrong: {
      text: '先週、自転車を買います。とてもかっこいです。',
      corrected: '先週、自転車を買いました。とてもかっこいいです。',
      reply: 'いいですね！何色ですか？',
    },
    reason: '終わったことには過去形を使います。書き間違いも一つあります。',
    right: {
      text: '姉は海の近くに住んでいて、よく会いに行きます。',
      reply: 'すてきですね！そこで何をしますか？',
    },
    shared: { text: '猫を飼っています。', reply: '猫はかわいいですね！名前は何ですか？' },
  },
};

const TASKS = {
  shared: { task: 'Say which pet you have.', doesTask: true },
  right: { task: 'Ask what time it is.', doesTask: false },
  wrong: { task: 'Talk about something that you bought.', doesTask: true },
};
const AFTER_FIRST_EXCLAMATION = /(?<=[!！]).*/;

export function turnExamples(learner: LearnerContext) {
  return chooseExamples(learner).map((example) => toMessages(example, learner));
}

/** The same texts as answers to a lesson's tasks, where the next step asks the next question. */
export function lessonExamples(learner: LearnerContext) {
  return chooseExamples(learner).map((example) => {
    const { task, doesTask } = TASKS[example.kind];
    const { input, answer } = toMessages(example, learner);
    const { reply, ...feedback } = answer;
    const reaction = reply.replace(AFTER_FIRST_EXCLAMATION, '');
    return { input: { task, ...input }, answer: { reply: reaction, doesTask, ...feedback } };
  });
}

/** A text in a known language, a good one and a faulty one, each with the answer that we want. */
function chooseExamples({ lang, explainLang, knownLangs }: LearnerContext): Example[] {
  const reasonLang = explainLang ?? lang;
  const { wrong, right, shared } = EXAMPLES[lang];
  const examples: Example[] = [
    { ...right, kind: 'right', writtenIn: lang, corrected: right.text, reason: '' },
    { ...wrong, kind: 'wrong', writtenIn: lang, reason: EXAMPLES[reasonLang].reason },
  ];
  const knownLang = knownLangs.find((known) => known !== lang);
  if (knownLang) {
    const { text } = EXAMPLES[knownLang].shared;
    examples.unshift({
      ...shared,
      kind: 'shared',
      text,
      writtenIn: knownLang,
      corrected: shared.text,
      reason: '',
    });
  }
  return examples;
}

function toMessages(example: Example, learner: LearnerContext) {
  const { text, reply, writtenIn, corrected, reason } = example;
  const { explainIn } = describeLearner(learner);
  const category = reason ? 'grammar' : 'other';
  const corrections = [{ original: text, corrected, explainIn, reason, category }];
  return { input: { text }, answer: { reply, writtenIn: ENGLISH_NAMES[writtenIn], corrections } };
}
