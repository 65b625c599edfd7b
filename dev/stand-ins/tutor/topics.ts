import type { Phrase } from './phrases';

interface Topic {
  question: Phrase;
  answers: Phrase[];
}

/** What the stand-in asks about, in order. */
export const TOPICS: [Topic, ...Topic[]] = [
  {
    question: {
      en: 'What do you like to do at the weekend?',
      es: '¿Qué te gusta hacer el fin de semana?',
      hi: 'छुट्टी के दिन आपको क्या करना पसंद है?',
      de: 'Was machst du gern am Wochenende?',
      zh: '你周末喜欢做什么？',
      fr: "Qu'est-ce que tu aimes faire le week-end ?",
      ja: '週末は何をするのが好きですか？',
    },
    answers: [
      {
        en: 'I like to read.',
        es: 'Me gusta leer.',
        hi: 'मुझे पढ़ना पसंद है।',
        de: 'Ich lese gern.',
        zh: '我喜欢看书。',
        fr: "J'aime lire.",
        ja: '本を読むのが好きです。',
      },
      {
        en: 'I like to see my friends.',
        es: 'Me gusta ver a mis amigos.',
        hi: 'मुझे दोस्तों से मिलना पसंद है।',
        de: 'Ich treffe gern meine Freunde.',
        zh: '我喜欢和朋友见面。',
        fr: "J'aime voir mes amis.",
        ja: '友達に会うのが好きです。',
      },
    ],
  },
  {
    question: {
      en: 'What did you eat today?',
      es: '¿Qué has comido hoy?',
      hi: 'आज आपने क्या खाया?',
      de: 'Was hast du heute gegessen?',
      zh: '你今天吃了什么？',
      fr: "Qu'est-ce que tu as mangé aujourd'hui ?",
      ja: '今日は何を食べましたか？',
    },
    answers: [
      {
        en: 'I ate rice and vegetables.',
        es: 'He comido arroz con verduras.',
        hi: 'मैंने चावल और सब्ज़ी खाई।',
        de: 'Ich habe Reis mit Gemüse gegessen.',
        zh: '我吃了米饭和蔬菜。',
        fr: "J'ai mangé du riz et des légumes.",
        ja: 'ご飯と野菜を食べました。',
      },
      {
        en: 'I have not eaten yet.',
        es: 'Todavía no he comido.',
        hi: 'मैंने अभी तक नहीं खाया।',
        de: 'Ich habe noch nichts gegessen.',
        zh: '我还没吃饭。',
        fr: "Je n'ai pas encore mangé.",
        ja: 'まだ食べていません。',
      },
    ],
  },
  {
    question: {
      en: 'What is your town like?',
      es: '¿Cómo es tu ciudad?',
      hi: 'आपका शहर कैसा है?',
      de: 'Wie ist deine Stadt?',
      zh: '你住的城市怎么样？',
      fr: 'Comment est ta ville ?',
      ja: 'どんな町に住んでいますか？',
    },
    answers: [
      {
        en: 'My town is small and quiet.',
        es: 'Mi ciudad es pequeña y tranquila.',
        hi: 'मेरा शहर छोटा और शांत है।',
        de: 'Meine Stadt ist klein und ruhig.',
        zh: '我住的城市又小又安静。',
        fr: 'Ma ville est petite et calme.',
        ja: '小さくて静かな町です。',
      },
      {
        en: 'My town is very big.',
        es: 'Mi ciudad es muy grande.',
        hi: 'मेरा शहर बहुत बड़ा है।',
        de: 'Meine Stadt ist sehr groß.',
        zh: '我住的城市很大。',
        fr: 'Ma ville est très grande.',
        ja: 'とても大きい町です。',
      },
    ],
  },
  {
    question: {
      en: 'What is the weather like today?',
      es: '¿Qué tiempo hace hoy?',
      hi: 'आज मौसम कैसा है?',
      de: 'Wie ist das Wetter heute?',
      zh: '今天天气怎么样？',
      fr: "Quel temps fait-il aujourd'hui ?",
      ja: '今日の天気はどうですか？',
    },
    answers: [
      {
        en: 'It is sunny.',
        es: 'Hace sol.',
        hi: 'धूप निकली है।',
        de: 'Die Sonne scheint.',
        zh: '今天是晴天。',
        fr: 'Il y a du soleil.',
        ja: '晴れています。',
      },
      {
        en: 'It is raining.',
        es: 'Está lloviendo.',
        hi: 'बारिश हो रही है।',
        de: 'Es regnet.',
        zh: '正在下雨。',
        fr: 'Il pleut.',
        ja: '雨が降っています。',
      },
    ],
  },
  {
    question: {
      en: 'Where would you like to go on holiday?',
      es: '¿Adónde te gustaría ir de vacaciones?',
      hi: 'छुट्टियों में आपको कहाँ जाना है?',
      de: 'Wohin möchtest du in den Urlaub fahren?',
      zh: '放假的时候你想去哪儿？',
      fr: 'Où aimerais-tu partir en vacances ?',
      ja: '休みにどこへ行きたいですか？',
    },
    answers: [
      {
        en: 'I want to go to the beach.',
        es: 'Quiero ir a la playa.',
        hi: 'मुझे समुद्र किनारे जाना है।',
        de: 'Ich möchte an den Strand.',
        zh: '我想去海边。',
        fr: 'Je veux aller à la plage.',
        ja: '海に行きたいです。',
      },
      {
        en: 'I want to stay at home.',
        es: 'Quiero quedarme en casa.',
        hi: 'मुझे घर पर रहना है।',
        de: 'Ich möchte zu Hause bleiben.',
        zh: '我想待在家里。',
        fr: 'Je veux rester à la maison.',
        ja: '家にいたいです。',
      },
    ],
  },
];
