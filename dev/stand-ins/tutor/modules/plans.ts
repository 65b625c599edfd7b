import type { WrittenModule } from './types';

export const plans: WrittenModule = {
  keywords: /\bplans\b|planes\b|योजना|pläne|verabred|计划|约朋友|projets|予定/i,
  steps: [
    {
      prompt: {
        en: 'You call a friend. Ask if she has time tomorrow.',
        es: 'Llamas a una amiga. Pregunta si tiene tiempo mañana.',
        hi: 'आप दोस्त को फ़ोन करते हैं। पूछिए कि कल समय है या नहीं।',
        de: 'Du rufst eine Freundin an. Frag, ob sie morgen kann.',
        zh: '你给朋友打电话。问她明天有没有时间。',
        fr: 'Tu appelles une amie. Demande si elle a du temps demain.',
        ja: '友達に電話します。明日の都合を聞きましょう。',
      },
      target: {
        en: 'Are you free tomorrow?',
        es: '¿Estás libre mañana?',
        hi: 'क्या तुम कल खाली हो?',
        de: 'Hast du morgen Zeit?',
        zh: '你明天有时间吗？',
        fr: 'Tu es libre demain ?',
        ja: '明日はひまですか？',
      },
    },
    {
      prompt: {
        en: 'She has. Suggest a film.',
        es: 'Dice que sí. Propón ir al cine.',
        hi: 'वह खाली है। फ़िल्म का सुझाव दीजिए।',
        de: 'Sie kann. Schlag das Kino vor.',
        zh: '她有时间。提议看电影。',
        fr: 'Elle dit oui. Propose le cinéma.',
        ja: '空いているそうです。映画に誘いましょう。',
      },
      target: {
        en: "Let's see a film.",
        es: 'Vamos al cine.',
        hi: 'चलो फ़िल्म देखते हैं।',
        de: 'Lass uns ins Kino gehen.',
        zh: '我们去看电影吧。',
        fr: 'Allons au cinéma.',
        ja: '映画を見に行きましょう。',
      },
    },
    {
      prompt: {
        en: 'She likes the idea. Suggest meeting at seven.',
        es: 'Le gusta la idea. Propón quedar a las siete.',
        hi: 'उसे बात पसंद आई। सात बजे का समय सुझाइए।',
        de: 'Sie ist dabei. Schlag sieben Uhr vor.',
        zh: '她同意了。提议七点见面。',
        fr: "L'idée lui plaît. Propose sept heures.",
        ja: '賛成してくれました。七時を提案しましょう。',
      },
      target: {
        en: "Let's meet at seven.",
        es: 'Quedamos a las siete.',
        hi: 'सात बजे मिलते हैं।',
        de: 'Treffen wir uns um sieben.',
        zh: '我们七点见吧。',
        fr: 'On se retrouve à sept heures.',
        ja: '七時に会いましょう。',
      },
    },
    {
      prompt: {
        en: 'It is settled. Say goodbye until tomorrow.',
        es: 'Ya está decidido. Despídete.',
        hi: 'सब तय हो गया। कल तक के लिए विदा लीजिए।',
        de: 'Abgemacht. Verabschiede dich.',
        zh: '说定了。跟她道别。',
        fr: "C'est décidé. Dis-lui au revoir.",
        ja: '決まりました。別れのあいさつをしましょう。',
      },
      target: {
        en: 'See you tomorrow!',
        es: '¡Hasta mañana!',
        hi: 'कल मिलते हैं!',
        de: 'Bis morgen!',
        zh: '明天见！',
        fr: 'À demain !',
        ja: 'また明日！',
      },
    },
  ],
};
