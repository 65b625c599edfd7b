import type { ModuleBrief } from '@/backend/features/lessons/building/prompt';

/** Model-written, as learners might type them. None is a starter or the prompt's example. */
export const SITUATIONS: ModuleBrief[] = [
  { lang: 'es', level: 'A2', promptLang: 'en', situation: 'renting a bike' },
  { lang: 'en', level: 'A2', promptLang: 'es', situation: 'perdí mi maleta en el aeropuerto' },
  { lang: 'de', level: 'A1', promptLang: 'en', situation: 'at the bakery' },
  { lang: 'fr', level: 'A2', promptLang: 'en', situation: 'getting a haircut' },
  { lang: 'zh', level: 'A1', promptLang: 'en', situation: 'taking a taxi' },
  { lang: 'ja', level: 'A1', promptLang: 'en', situation: 'convenience store' },
  { lang: 'hi', level: 'A1', promptLang: 'en', situation: 'buying vegetables at the market' },
  { lang: 'es', level: 'B1', promptLang: 'de', situation: 'die Eltern meiner Freundin treffen' },
  { lang: 'en', level: 'B1', promptLang: 'zh', situation: '去银行开户' },
  { lang: 'de', level: 'B1', promptLang: 'en', situation: 'my heating is broken, call landlord' },
  { lang: 'fr', level: 'A1', promptLang: 'es', situation: 'en la farmacia' },
  { lang: 'zh', level: 'A2', promptLang: 'en', situation: 'buying a SIM card' },
  { lang: 'ja', level: 'A2', promptLang: 'en', situation: 'I left my umbrella on the train' },
  { lang: 'hi', level: 'A2', promptLang: 'en', situation: 'रेल का टिकट खरीदना' },
  { lang: 'es', level: 'C1', promptLang: 'es', situation: 'pedir un aumento de sueldo' },
  { lang: 'en', level: 'A1', promptLang: 'hi', situation: 'बच्चे के शिक्षक से मिलना' },
  { lang: 'de', level: 'A2', promptLang: 'fr', situation: "s'inscrire à la salle de sport" },
  { lang: 'fr', level: 'B2', promptLang: 'fr', situation: 'se plaindre du bruit à un voisin' },
  { lang: 'zh', level: 'B1', promptLang: 'ja', situation: '取引先との会食' },
  { lang: 'ja', level: 'B1', promptLang: 'en', situation: 'calling in sick' },
];
