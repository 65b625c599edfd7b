import type { LangCode } from '@/domain/languages';

/** One meaning in every language, so that each entry translates the others. */
export type Phrase = Record<LangCode, string>;

export const REACTIONS: [Phrase, ...Phrase[]] = [
  {
    en: 'I see.',
    es: 'Entiendo.',
    hi: 'अच्छा।',
    de: 'Verstehe.',
    zh: '我明白了。',
    fr: 'Je vois.',
    ja: 'そうなんですね。',
  },
  {
    en: 'Thanks for telling me!',
    es: '¡Gracias por contármelo!',
    hi: 'बताने के लिए धन्यवाद!',
    de: 'Danke, dass du das erzählst!',
    zh: '谢谢你告诉我！',
    fr: 'Merci de me le dire !',
    ja: '教えてくれてありがとうございます！',
  },
  {
    en: 'How interesting!',
    es: '¡Qué interesante!',
    hi: 'यह तो दिलचस्प है!',
    de: 'Wie interessant!',
    zh: '真有意思！',
    fr: "C'est intéressant !",
    ja: 'おもしろいですね！',
  },
];

export const ANSWERS_TO_ANYTHING: Phrase[] = [
  {
    en: "I don't know. And you?",
    es: 'No lo sé. ¿Y tú?',
    hi: 'मुझे नहीं पता। और आपको?',
    de: 'Ich weiß es nicht. Und du?',
    zh: '我不知道。你呢？',
    fr: 'Je ne sais pas. Et toi ?',
    ja: 'わかりません。レンさんは？',
  },
  {
    en: 'Can you give me an example?',
    es: '¿Puedes darme un ejemplo?',
    hi: 'कोई उदाहरण दीजिए।',
    de: 'Kannst du mir ein Beispiel geben?',
    zh: '你能举个例子吗？',
    fr: 'Tu peux me donner un exemple ?',
    ja: '例を教えてください。',
  },
  {
    en: 'Let me think.',
    es: 'Déjame pensar.',
    hi: 'मुझे सोचने दीजिए।',
    de: 'Lass mich überlegen.',
    zh: '让我想一想。',
    fr: 'Laisse-moi réfléchir.',
    ja: 'ちょっと考えさせてください。',
  },
];

export const EVERYDAY_PHRASES: Phrase[] = [
  {
    en: 'Hello!',
    es: '¡Hola!',
    hi: 'नमस्ते!',
    de: 'Hallo!',
    zh: '你好！',
    fr: 'Bonjour !',
    ja: 'こんにちは！',
  },
  {
    en: 'Thank you.',
    es: 'Gracias.',
    hi: 'धन्यवाद।',
    de: 'Danke.',
    zh: '谢谢。',
    fr: 'Merci.',
    ja: 'ありがとうございます。',
  },
  {
    en: 'How are you?',
    es: '¿Cómo estás?',
    hi: 'आप कैसे हैं?',
    de: 'Wie geht es dir?',
    zh: '你好吗？',
    fr: 'Comment ça va ?',
    ja: 'お元気ですか？',
  },
  {
    en: 'I am tired.',
    es: 'Estoy cansado.',
    hi: 'मैं थक गया हूँ।',
    de: 'Ich bin müde.',
    zh: '我很累。',
    fr: 'Je suis fatigué.',
    ja: '疲れました。',
  },
  {
    en: 'I am hungry.',
    es: 'Tengo hambre.',
    hi: 'मुझे भूख लगी है।',
    de: 'Ich habe Hunger.',
    zh: '我饿了。',
    fr: "J'ai faim.",
    ja: 'おなかがすきました。',
  },
  {
    en: "I don't understand.",
    es: 'No entiendo.',
    hi: 'मुझे समझ नहीं आया।',
    de: 'Ich verstehe nicht.',
    zh: '我不明白。',
    fr: 'Je ne comprends pas.',
    ja: 'わかりません。',
  },
  {
    en: 'I would like a coffee.',
    es: 'Quisiera un café.',
    hi: 'मुझे एक कॉफ़ी चाहिए।',
    de: 'Ich möchte einen Kaffee.',
    zh: '我想要一杯咖啡。',
    fr: 'Je voudrais un café.',
    ja: 'コーヒーをください。',
  },
  {
    en: 'Where is the station?',
    es: '¿Dónde está la estación?',
    hi: 'स्टेशन कहाँ है?',
    de: 'Wo ist der Bahnhof?',
    zh: '车站在哪儿？',
    fr: 'Où est la gare ?',
    ja: '駅はどこですか？',
  },
];

export const CANNOT_TRANSLATE: Phrase = {
  en: 'I am only a stand-in, and need a real model to translate that.',
  es: 'Solo soy un sustituto y necesito un modelo real para traducir eso.',
  hi: 'मैं सिर्फ़ एक नमूना हूँ; इसके अनुवाद के लिए असली मॉडल चाहिए।',
  de: 'Ich bin nur ein Ersatz und brauche ein echtes Modell, um das zu übersetzen.',
  zh: '我只是替身，翻译这句话需要真正的模型。',
  fr: "Je ne suis qu'une doublure : il me faut un vrai modèle pour traduire cela.",
  ja: '私は代役なので、それを訳すには本物のモデルが必要です。',
};

export const ONLY_STARTERS: Phrase = {
  en: 'The stand-in tutor knows only the eight everyday situations. Others need a real model.',
  es: 'El tutor sustituto solo conoce las ocho situaciones cotidianas. Las demás necesitan un modelo real.',
  hi: 'नमूना शिक्षक सिर्फ़ आठ रोज़मर्रा की स्थितियाँ जानता है। बाकी के लिए असली मॉडल चाहिए।',
  de: 'Der Ersatz-Tutor kennt nur die acht Alltagssituationen. Andere brauchen ein echtes Modell.',
  zh: '替身老师只会八个日常场景，其他场景需要真正的模型。',
  fr: 'La doublure ne connaît que les huit situations courantes. Les autres demandent un vrai modèle.',
  ja: '代役の先生は八つの日常の場面しか知りません。ほかの場面には本物のモデルが必要です。',
};

export const ONCE_MORE: Phrase = {
  en: "Let's try that once more.",
  es: 'Vamos a intentarlo otra vez.',
  hi: 'एक बार फिर कोशिश कीजिए।',
  de: 'Versuchen wir es noch einmal.',
  zh: '我们再试一次吧。',
  fr: 'Essayons encore une fois.',
  ja: 'もう一度やってみましょう。',
};
