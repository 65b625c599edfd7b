import type { LangCode } from '@/domain/languages';

type InEveryLanguage = Record<LangCode, string>;

export const EXAMPLE_SITUATION = 'at the post office';

/** The module that the model is shown. Any language's prompt goes with any other's target. */
export const EXAMPLE_STEPS: { prompt: InEveryLanguage; target: InEveryLanguage; kana: string }[] = [
  {
    prompt: {
      en: 'It is your turn at the counter. Say that you want to send a letter.',
      es: 'Es tu turno en la ventanilla. Di que quieres enviar una carta.',
      hi: 'काउंटर पर आपकी बारी है। बताइए कि आपको चिट्ठी भेजनी है।',
      de: 'Du bist am Schalter dran. Sag, dass du einen Brief schicken möchtest.',
      zh: '轮到你了。告诉营业员你想寄信。',
      fr: "C'est ton tour au guichet. Dis que tu veux envoyer une lettre.",
      ja: '窓口であなたの番です。手紙を送りたいと伝えましょう。',
    },
    target: {
      en: "Hello, I'd like to send this letter.",
      es: 'Hola, quiero enviar esta carta.',
      hi: 'नमस्ते, मुझे यह चिट्ठी भेजनी है।',
      de: 'Guten Tag, ich möchte diesen Brief schicken.',
      zh: '你好，我想寄这封信。',
      fr: 'Bonjour, je voudrais envoyer cette lettre.',
      ja: 'この手紙を送りたいです。',
    },
    kana: 'このてがみをおくりたいです。',
  },
  {
    prompt: {
      en: 'The clerk weighs it. Ask when it will arrive.',
      es: 'El empleado la pesa. Pregunta cuándo llegará.',
      hi: 'कर्मचारी उसे तौलता है। पूछिए कि वह कब पहुँचेगी।',
      de: 'Der Angestellte wiegt ihn. Frag, wann er ankommt.',
      zh: '营业员称了重量。问问信哪天能到。',
      fr: "L'employé la pèse. Demande quand elle arrivera.",
      ja: '係の人が重さを量ります。いつ着くか聞きましょう。',
    },
    target: {
      en: 'When will it arrive?',
      es: '¿Cuándo va a llegar?',
      hi: 'यह कब पहुँचेगी?',
      de: 'Wann kommt er an?',
      zh: '什么时候能到？',
      fr: 'Elle va arriver quand ?',
      ja: 'いつ着きますか？',
    },
    kana: 'いつつきますか？',
  },
  {
    prompt: {
      en: 'It takes three days. Ask for two stamps as well.',
      es: 'Tarda tres días. Pide también dos sellos.',
      hi: 'तीन दिन लगेंगे। दो टिकट भी माँगिए।',
      de: 'Es dauert drei Tage. Bitte noch um zwei Briefmarken.',
      zh: '三天就到。再买两张邮票。',
      fr: 'Il faut trois jours. Demande aussi deux timbres.',
      ja: '三日かかります。切手も二枚頼みましょう。',
    },
    target: {
      en: 'Two stamps too, please.',
      es: 'Dos sellos también, por favor.',
      hi: 'दो टिकट भी दीजिए।',
      de: 'Und zwei Briefmarken, bitte.',
      zh: '我还要两张邮票。',
      fr: "Deux timbres aussi, s'il vous plaît.",
      ja: '切手も二枚ください。',
    },
    kana: 'きってもにまいください。',
  },
  {
    prompt: {
      en: 'You have paid. Thank the clerk and say goodbye.',
      es: 'Ya has pagado. Da las gracias y despídete.',
      hi: 'आपने पैसे दे दिए। आभार जताकर विदा लीजिए।',
      de: 'Du hast bezahlt. Bedanke und verabschiede dich.',
      zh: '你付了钱。道谢并告别。',
      fr: 'Tu as payé. Remercie et prends congé.',
      ja: '支払いが済みました。お礼を言いましょう。',
    },
    target: {
      en: 'Thank you very much. Goodbye!',
      es: 'Muchas gracias. ¡Adiós!',
      hi: 'बहुत धन्यवाद। नमस्ते!',
      de: 'Vielen Dank. Auf Wiedersehen!',
      zh: '谢谢，再见！',
      fr: 'Merci beaucoup. Au revoir !',
      ja: 'どうもありがとうございました。',
    },
    kana: 'どうもありがとうございました。',
  },
];
