import type { LangCode } from '@/domain/languages';

/** Each list answers the stand-in tutor's questions in order, with mistakes that it knows. */
export const LEARNER_LINES: Partial<Record<LangCode, string[][]>> = {
  es: [
    [
      '¡Hola, Wren! Hoy yo soy cansado.',
      'Los sábados voy a el cine con mi hermana.',
      'He comido arroz con pollo.',
      'Es pequeña, y el gente es muy amable.',
      'Hoy es calor.',
    ],
    [
      '¡Buenos días! No lo sé, es una pregunta difícil.',
      'Me gusta los conciertos.',
      'Solo un manzana.',
      'Es grande y tiene muchos parques.',
    ],
    ['¡Hola! Ahora estoi en el tren.', 'I like to read.', 'Nada todavía, y soy hambre.'],
  ],
  fr: [
    [
      'Bonjour ! Bonne question, je dois y réfléchir.',
      "Samedi dernier, j'ai allé au marché.",
      "J'ai mangé un pomme et du fromage.",
      'Elle est calme, avec beacoup de jardins.',
      'Il pleut depuis ce matin.',
    ],
    [
      'Salut ! Je suis faim, alors je ne reste pas longtemps.',
      'Je aime cuisiner pour mes amis.',
      "J'ai pris une soupe à midi.",
    ],
  ],
  en: [
    [
      'Hi, Wren! It depends of the day.',
      'Last Sunday I goed to the mountains.',
      'I had some toast and a orange.',
      'It is a small town by the sea.',
      'It is more better than yesterday.',
    ],
    [
      'Good morning! That is a hard question.',
      'I usually see my two sister.',
      'I buyed a sandwich at the station.',
      'It is noisy, but you can to walk everywhere.',
    ],
  ],
  ja: [
    [
      'こんにちわ。',
      '音楽を好きです。',
      'ラーメンを食べました。おいしいでした。',
      '静かな町です。',
    ],
  ],
};
