import type { WrittenModule } from './types';

export const interview: WrittenModule = {
  keywords: /interview|entrevista|इंटरव्यू|साक्षात्कार|vorstellungsgespräch|面试|entretien|面接/i,
  steps: [
    {
      prompt: {
        en: 'You are asked about your job. Say that you work in a bank.',
        es: 'Te preguntan por tu empleo. Di que trabajas en un banco.',
        hi: 'आपसे काम के बारे में पूछा गया। बताइए कि आप बैंक में हैं।',
        de: 'Man fragt nach deiner Stelle. Sag, dass du bei einer Bank bist.',
        zh: '面试官问你的工作。说你在银行上班。',
        fr: "On t'interroge sur ton poste. Dis que tu es dans une banque.",
        ja: '今の仕事を聞かれました。銀行勤めだと答えましょう。',
      },
      target: {
        en: 'I work in a bank.',
        es: 'Trabajo en un banco.',
        hi: 'मैं बैंक में काम करता हूँ।',
        de: 'Ich arbeite bei einer Bank.',
        zh: '我在银行工作。',
        fr: 'Je travaille dans une banque.',
        ja: '銀行で働いています。',
      },
    },
    {
      prompt: {
        en: 'They ask about your experience. Say that you have three years.',
        es: 'Te preguntan por tu experiencia. Di que son tres años.',
        hi: 'वे अनुभव पूछते हैं। बताइए कि तीन साल हो गए।',
        de: 'Man fragt nach deiner Erfahrung. Es sind drei Jahre.',
        zh: '对方问你的经验。说你做了三年。',
        fr: 'On te demande ton expérience. Elle est de trois ans.',
        ja: '経験を聞かれました。三年だと答えましょう。',
      },
      target: {
        en: 'I have three years of experience.',
        es: 'Tengo tres años de experiencia.',
        hi: 'मुझे तीन साल का अनुभव है।',
        de: 'Ich habe drei Jahre Erfahrung.',
        zh: '我有三年的经验。',
        fr: "J'ai trois ans d'expérience.",
        ja: '三年の経験があります。',
      },
    },
    {
      prompt: {
        en: 'They ask what you enjoy. Say that you like teamwork.',
        es: 'Te preguntan qué te gusta. Habla del trabajo en equipo.',
        hi: 'वे आपकी पसंद पूछते हैं। टीम में काम की बात कीजिए।',
        de: 'Man fragt, was dir liegt. Sag, dass du Teamarbeit magst.',
        zh: '对方问你喜欢什么。谈谈团队合作。',
        fr: 'On te demande ce que tu aimes. Parle du travail en équipe.',
        ja: '好きな働き方を聞かれました。チームだと答えましょう。',
      },
      target: {
        en: 'I like working in a team.',
        es: 'Me gusta trabajar en equipo.',
        hi: 'मुझे टीम में काम करना पसंद है।',
        de: 'Ich arbeite gern im Team.',
        zh: '我喜欢团队合作。',
        fr: "J'aime travailler en équipe.",
        ja: 'チームで働くのが好きです。',
      },
    },
    {
      prompt: {
        en: 'It has gone well. Ask about the first day.',
        es: 'Ha ido bien. Pregunta por la fecha de inicio.',
        hi: 'बात अच्छी रही। पहले दिन के बारे में पूछिए।',
        de: 'Es lief gut. Frag nach dem ersten Arbeitstag.',
        zh: '面试很顺利。问问入职时间。',
        fr: "Tout s'est bien passé. Demande la date de début.",
        ja: 'うまくいきました。開始日を聞きましょう。',
      },
      target: {
        en: 'When can I start?',
        es: '¿Cuándo puedo empezar?',
        hi: 'काम कब से शुरू होगा?',
        de: 'Wann kann ich anfangen?',
        zh: '我什么时候可以开始？',
        fr: 'Quand puis-je commencer ?',
        ja: 'いつから始められますか？',
      },
    },
  ],
};
