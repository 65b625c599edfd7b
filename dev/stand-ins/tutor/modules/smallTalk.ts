import type { WrittenModule } from './types';

export const smallTalk: WrittenModule = {
  keywords: /small ?talk|charla|बातचीत|闲聊|寒暄|bavard|雑談|世間話/i,
  steps: [
    {
      prompt: {
        en: 'You are Ana, at a party. Greet someone and give your name.',
        es: 'Eres Ana y estás en una fiesta. Saluda y preséntate.',
        hi: 'आप आना हैं और दावत में आई हैं। अपना परिचय दीजिए।',
        de: 'Du bist Ana und auf einer Party. Stell dich vor.',
        zh: '你是安娜，在参加聚会。打招呼并介绍自己。',
        fr: 'Tu es Ana, à une fête. Présente-toi.',
        ja: 'あなたはアナです。パーティーで自己紹介をしましょう。',
      },
      target: {
        en: "Hello! I'm Ana.",
        es: '¡Hola! Soy Ana.',
        hi: 'नमस्ते! मैं आना हूँ।',
        de: 'Hallo! Ich bin Ana.',
        zh: '你好！我叫安娜。',
        fr: 'Salut ! Je suis Ana.',
        ja: 'こんにちは！アナです。',
      },
    },
    {
      prompt: {
        en: 'He says hello. Ask about his home country.',
        es: 'Él te saluda. Pregúntale por su país.',
        hi: 'वे नमस्ते कहते हैं। उनके देश के बारे में पूछिए।',
        de: 'Er grüßt zurück. Frag nach seiner Herkunft.',
        zh: '他也向你问好。问问他来自哪里。',
        fr: 'Il te salue. Demande-lui son pays.',
        ja: '相手があいさつしました。出身を聞きましょう。',
      },
      target: {
        en: 'Where are you from?',
        es: '¿De dónde eres?',
        hi: 'आप कहाँ से हैं?',
        de: 'Woher kommst du?',
        zh: '你是哪国人？',
        fr: "Tu viens d'où ?",
        ja: 'どこから来ましたか？',
      },
    },
    {
      prompt: {
        en: 'He asks about pets. Say that you have a dog.',
        es: 'Te pregunta por mascotas. Di que tienes un perro.',
        hi: 'वे पालतू जानवरों के बारे में पूछते हैं। बताइए कि आपके पास कुत्ता है।',
        de: 'Er fragt nach Haustieren. Sag, dass du einen Hund hast.',
        zh: '他问起宠物。告诉他你养狗。',
        fr: "Il parle d'animaux. Dis que tu as un chien.",
        ja: 'ペットの話になりました。犬がいると伝えましょう。',
      },
      target: {
        en: 'I have a dog.',
        es: 'Tengo un perro.',
        hi: 'मेरे पास एक कुत्ता है।',
        de: 'Ich habe einen Hund.',
        zh: '我有一只狗。',
        fr: "J'ai un chien.",
        ja: '犬を飼っています。',
      },
    },
    {
      prompt: {
        en: 'It is late. Say that you enjoyed meeting him.',
        es: 'Es tarde. Di que te ha gustado conocerlo.',
        hi: 'देर हो गई है। कहिए कि मुलाक़ात अच्छी रही।',
        de: 'Es ist spät. Sag, dass dich das Treffen gefreut hat.',
        zh: '时间不早了。说你很高兴认识他。',
        fr: "Il est tard. Dis que la rencontre t'a fait plaisir.",
        ja: 'もう遅いです。会えた喜びを伝えましょう。',
      },
      target: {
        en: 'It was nice to meet you.',
        es: 'Encantada de conocerte.',
        hi: 'आपसे मिलकर अच्छा लगा।',
        de: 'Schön, dich kennenzulernen.',
        zh: '很高兴认识你。',
        fr: "Ravie de t'avoir rencontré.",
        ja: '会えてうれしかったです。',
      },
    },
  ],
};
