import type { WrittenModule } from './types';

export const directions: WrittenModule = {
  keywords: /direction|direcci[oó]n|camino|रास्ता|\bweg\b|问路|chemin|道を/i,
  steps: [
    {
      prompt: {
        en: 'You are lost. Ask someone the way to the station.',
        es: 'Te has perdido. Pregunta por la estación.',
        hi: 'आप भटक गए हैं। स्टेशन का रास्ता पूछिए।',
        de: 'Du hast dich verlaufen. Frag nach dem Bahnhof.',
        zh: '你迷路了。向路人打听车站。',
        fr: 'Tu es perdu. Demande le chemin de la gare.',
        ja: '道に迷いました。駅の場所を聞きましょう。',
      },
      target: {
        en: 'Excuse me, where is the station?',
        es: 'Perdone, ¿dónde está la estación?',
        hi: 'सुनिए, स्टेशन कहाँ है?',
        de: 'Entschuldigung, wo ist der Bahnhof?',
        zh: '请问，车站在哪里？',
        fr: 'Pardon, où est la gare ?',
        ja: 'すみません、駅はどこですか？',
      },
    },
    {
      prompt: {
        en: 'She points down the road. Ask about the distance.',
        es: 'Te señala la calle. Pregunta por la distancia.',
        hi: 'वे सड़क की ओर इशारा करती हैं। दूरी पूछिए।',
        de: 'Sie zeigt die Straße hinunter. Frag nach der Entfernung.',
        zh: '她指了指前面。问问距离。',
        fr: 'Elle montre la rue. Renseigne-toi sur la distance.',
        ja: '道の先を指しています。距離を聞きましょう。',
      },
      target: {
        en: 'Is it far from here?',
        es: '¿Está lejos de aquí?',
        hi: 'क्या वह यहाँ से दूर है?',
        de: 'Ist es weit von hier?',
        zh: '离这里远吗？',
        fr: "C'est loin d'ici ?",
        ja: 'ここから遠いですか？',
      },
    },
    {
      prompt: {
        en: 'She speaks quickly. Ask her to slow down.',
        es: 'Habla muy rápido. Pídele que vaya más despacio.',
        hi: 'वे तेज़ बोलती हैं। उनसे धीरे बोलने को कहिए।',
        de: 'Sie spricht schnell. Bitte sie, langsamer zu reden.',
        zh: '她说得太快。让她放慢速度。',
        fr: 'Elle parle vite. Demande-lui de ralentir.',
        ja: '話すのが速いです。ゆっくり話すよう頼みましょう。',
      },
      target: {
        en: 'Please speak more slowly.',
        es: 'Más despacio, por favor.',
        hi: 'कृपया धीरे बोलिए।',
        de: 'Bitte sprechen Sie langsamer.',
        zh: '请说慢一点。',
        fr: "Plus lentement, s'il vous plaît.",
        ja: 'ゆっくり話してください。',
      },
    },
    {
      prompt: {
        en: 'Now you know the way. Say that you are grateful.',
        es: 'Ya sabes el camino. Agradécele la ayuda.',
        hi: 'अब रास्ता पता है। उनका आभार जताइए।',
        de: 'Jetzt kennst du den Weg. Bedanke dich.',
        zh: '你知道怎么走了。向她道谢。',
        fr: 'Tu connais le chemin. Remercie-la.',
        ja: '道がわかりました。お礼を言いましょう。',
      },
      target: {
        en: 'Thank you for your help.',
        es: 'Gracias por su ayuda.',
        hi: 'मदद के लिए धन्यवाद।',
        de: 'Danke für Ihre Hilfe.',
        zh: '谢谢你的帮助。',
        fr: 'Merci pour votre aide.',
        ja: 'どうもありがとうございます。',
      },
    },
  ],
};
