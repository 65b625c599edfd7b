import type { LangCode } from '@/domain/languages';

export interface Exchange {
  text: string;
  reply: string;
}

export interface Mistake extends Exchange {
  wrong: string;
  right: string;
}

export interface AgreementMistake extends Mistake {
  noun: string;
}

interface ExampleTexts {
  /** Means the same in every language, so that any one translates any other. */
  shared: Exchange;
  // Three good texts, of the kinds that a model likes to polish.
  casual: Exchange;
  wordy: Exchange;
  question: Exchange;
  // Every language makes the same two mistakes, so that any language's reasons explain them.
  tense: Mistake;
  agreement: AgreementMistake;
}

// Hindi, Chinese and Japanese cost the most tokens, so theirs are the shortest.
export const EXAMPLE_TEXTS: Record<LangCode, ExampleTexts> = {
  en: {
    shared: { text: 'I have a cat.', reply: 'I love cats! What is its name?' },
    casual: { text: 'yes i think it is very nice there', reply: 'Lovely! When do you go?' },
    wordy: {
      text: 'My sister has a house near the sea and I go there very often.',
      reply: 'Lucky you! What do you do there?',
    },
    question: {
      text: 'Can you tell me what you like to read?',
      reply: 'Sure! I love crime novels. And you?',
    },
    tense: {
      text: 'Last week I buy a bike.',
      wrong: 'buy',
      right: 'bought',
      reply: 'How nice! What colour is it?',
    },
    agreement: {
      text: 'Thanks for this tips!',
      wrong: 'this',
      right: 'these',
      noun: 'tips',
      reply: 'My pleasure! Will you try them?',
    },
  },
  es: {
    shared: { text: 'Tengo un gato.', reply: '¡Me encantan los gatos! ¿Cómo se llama?' },
    casual: { text: 'sí, yo pienso que es muy bonito', reply: '¡Estupendo! ¿Cuándo vas?' },
    wordy: {
      text: 'Mi hermana tiene una casa cerca del mar y me gusta mucho ir allí.',
      reply: '¡Qué suerte! ¿Qué hacéis juntos?',
    },
    question: {
      text: '¿Puedes decirme qué libros lees tú?',
      reply: '¡Claro! Leo novelas policiacas. ¿Y tú?',
    },
    tense: {
      text: 'La semana pasada compro una bici.',
      wrong: 'compro',
      right: 'compré',
      reply: '¡Qué bien! ¿De qué color es?',
    },
    agreement: {
      text: 'Gracias por los ideas.',
      wrong: 'los',
      right: 'las',
      noun: 'ideas',
      reply: '¡De nada! ¿Vas a probarlas?',
    },
  },
  hi: {
    shared: { text: 'मेरे पास बिल्ली है।', reply: 'अच्छा! नाम क्या है?' },
    casual: { text: 'हाँ ठीक है', reply: 'बढ़िया! आज क्या करेंगे?' },
    wordy: { text: 'मैं रोज़ वहाँ पर जाता हूँ।', reply: 'वाह! किसके साथ?' },
    question: { text: 'आप क्या पढ़ते हैं?', reply: 'कहानियाँ! और आप?' },
    tense: {
      text: 'कल मैंने कार लेता।',
      wrong: 'लेता',
      right: 'ली',
      reply: 'बधाई! किस रंग की?',
    },
    agreement: {
      text: 'आपके मदद के लिए शुक्रिया।',
      wrong: 'आपके',
      right: 'आपकी',
      noun: 'मदद',
      reply: 'कोई बात नहीं! और कुछ?',
    },
  },
  de: {
    shared: { text: 'Ich habe eine Katze.', reply: 'Ich liebe Katzen! Wie heißt sie?' },
    casual: { text: 'ja ich finde es dort sehr schön', reply: 'Prima! Wann fährst du wieder hin?' },
    wordy: {
      text: 'Meine Schwester hat ein Haus am Meer und ich will sie bald besuchen.',
      reply: 'Hast du ein Glück! Was möchtest du dort machen?',
    },
    question: {
      text: 'Kannst du mir sagen, was du gern liest?',
      reply: 'Klar! Ich lese gerne Krimis. Und du?',
    },
    tense: {
      text: 'Letzte Woche habe ich ein Rad kaufen.',
      wrong: 'kaufen',
      right: 'gekauft',
      reply: 'Wie schön! Welche Farbe hat es?',
    },
    agreement: {
      text: 'Danke für diese Tipp!',
      wrong: 'diese',
      right: 'diesen',
      noun: 'Tipp',
      reply: 'Gern geschehen! Probierst du es aus?',
    },
  },
  zh: {
    shared: { text: '我有一只猫。', reply: '真好！它叫什么名字？' },
    casual: { text: '对 我觉得很好', reply: '太好了！你为什么喜欢？' },
    wordy: { text: '我的姐姐住在海边，我常常去看她。', reply: '真不错！你们在那儿做什么？' },
    question: { text: '你喜欢看什么样的书？', reply: '我爱看小说！你呢？' },
    tense: {
      text: '上个星期我会买一辆车。',
      wrong: '会买',
      right: '买了',
      reply: '真棒！是什么颜色的？',
    },
    agreement: {
      text: '谢谢你送我这张书。',
      wrong: '张',
      right: '本',
      noun: '书',
      reply: '不客气！你看了吗？',
    },
  },
  fr: {
    shared: { text: "J'ai un chat.", reply: "J'adore les chats ! Comment s'appelle-t-il ?" },
    casual: { text: "oui je pense que c'est très joli", reply: 'Super ! Tu y vas quand ?' },
    wordy: {
      text: 'Ma sœur a une maison près de la mer et je vais très souvent la voir.',
      reply: 'Quelle chance ! Que faites-vous là-bas ?',
    },
    question: {
      text: 'Tu peux me dire ce que tu aimes lire ?',
      reply: "Bien sûr ! J'adore les polars. Et toi ?",
    },
    tense: {
      text: "La semaine dernière, j'ai acheter un vélo.",
      wrong: 'acheter',
      right: 'acheté',
      reply: 'Génial ! Il est de quelle couleur ?',
    },
    agreement: {
      text: 'Merci pour cette conseil !',
      wrong: 'cette',
      right: 'ce',
      noun: 'conseil',
      reply: 'De rien ! Tu vas essayer ?',
    },
  },
  ja: {
    shared: { text: '猫を飼っています。', reply: 'いいですね！名前は何ですか？' },
    casual: { text: 'うん いいと思う', reply: 'よかった！どこが好きですか？' },
    wordy: { text: '私の姉は海の近くに住んでいます。', reply: 'すてき！よく行きますか？' },
    question: { text: 'どんな本が好きですか？', reply: '小説です！あなたは？' },
    tense: {
      text: '先週、自転車を買います。',
      wrong: '買います',
      right: '買いました',
      reply: 'いいですね！何色ですか？',
    },
    agreement: {
      text: '本を二枚ありがとう。',
      wrong: '枚',
      right: '冊',
      noun: '本',
      reply: 'いえいえ！もう読みましたか？',
    },
  },
};
