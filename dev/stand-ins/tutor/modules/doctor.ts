import type { WrittenModule } from './types';

export const doctor: WrittenModule = {
  keywords: /doctor|m[eé]dico|डॉक्टर|arzt|医生|看病|m[eé]decin|医者|病院/i,
  steps: [
    {
      prompt: {
        en: 'The doctor asks what is wrong. Say that your head hurts.',
        es: 'La médica te pregunta qué pasa. Di que te duele la cabeza.',
        hi: 'डॉक्टर तकलीफ़ पूछती हैं। सिरदर्द के बारे में बताइए।',
        de: 'Die Ärztin fragt, was fehlt. Sag, dass dein Kopf wehtut.',
        zh: '医生问你哪里不舒服。说你头疼。',
        fr: "La docteure t'écoute. Dis que tu as mal à la tête.",
        ja: '医者に症状を聞かれました。頭痛を伝えましょう。',
      },
      target: {
        en: 'My head hurts.',
        es: 'Me duele la cabeza.',
        hi: 'मेरे सिर में दर्द है।',
        de: 'Mein Kopf tut weh.',
        zh: '我头很疼。',
        fr: "J'ai mal à la tête.",
        ja: '頭が痛いです。',
      },
    },
    {
      prompt: {
        en: 'She asks since when. Say that it began yesterday.',
        es: 'Te pregunta desde cuándo. Di que desde ayer.',
        hi: 'वे पूछती हैं कि कब से। बताइए कि यह कल से है।',
        de: 'Sie fragt, seit wann. Sag, dass es gestern anfing.',
        zh: '她问有多久了。告诉她是昨天开始的。',
        fr: "Elle demande depuis quand. Dis que c'est depuis hier.",
        ja: 'いつからか聞かれました。昨日始まったと答えましょう。',
      },
      target: {
        en: 'It started yesterday.',
        es: 'Empezó ayer.',
        hi: 'यह कल शुरू हुआ।',
        de: 'Es hat gestern angefangen.',
        zh: '从昨天开始的。',
        fr: 'Ça a commencé hier.',
        ja: '昨日からです。',
      },
    },
    {
      prompt: {
        en: 'She examines you. Ask whether you should take medicine.',
        es: 'Te examina. Pregunta si debes tomar algo.',
        hi: 'वे जाँच करती हैं। दवा के बारे में पूछिए।',
        de: 'Sie untersucht dich. Frag, ob du etwas einnehmen sollst.',
        zh: '她给你做了检查。问问要不要吃药。',
        fr: "Elle t'examine. Demande s'il te faut un médicament.",
        ja: '診察が終わりました。薬がいるか聞きましょう。',
      },
      target: {
        en: 'Do I need any medicine?',
        es: '¿Necesito algún medicamento?',
        hi: 'क्या मुझे दवा लेनी होगी?',
        de: 'Brauche ich ein Medikament?',
        zh: '我需要吃药吗？',
        fr: "J'ai besoin d'un médicament ?",
        ja: '薬は必要ですか？',
      },
    },
    {
      prompt: {
        en: 'You get a prescription. Ask the way to the pharmacy.',
        es: 'Te da una receta. Pregunta por la farmacia.',
        hi: 'पर्चा मिल गया। दवा की दुकान का पता पूछिए।',
        de: 'Du bekommst ein Rezept. Frag nach der Apotheke.',
        zh: '你拿到了处方。问问药店的位置。',
        fr: 'Tu as une ordonnance. Demande le chemin de la pharmacie.',
        ja: '処方箋をもらいました。薬局の場所を聞きましょう。',
      },
      target: {
        en: 'Where is the pharmacy?',
        es: '¿Dónde está la farmacia?',
        hi: 'दवा की दुकान कहाँ है?',
        de: 'Wo ist die Apotheke?',
        zh: '药店在哪里？',
        fr: 'Où est la pharmacie ?',
        ja: '薬局はどこですか？',
      },
    },
  ],
};
