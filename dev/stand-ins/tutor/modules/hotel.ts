import type { WrittenModule } from './types';

export const hotel: WrittenModule = {
  keywords: /h[oô]tel|होटल|酒店|宾馆|ホテル/i,
  steps: [
    {
      prompt: {
        en: 'You reach the front desk. Say that you have booked.',
        es: 'Llegas a recepción. Di que has reservado.',
        hi: 'आप रिसेप्शन पर हैं। बताइए कि आपने कमरा बुक किया है।',
        de: 'Du bist an der Rezeption. Sag, dass du reserviert hast.',
        zh: '你来到前台。说明你订过房。',
        fr: 'Tu arrives à la réception. Dis que tu as réservé.',
        ja: 'フロントに着きました。予約があると伝えましょう。',
      },
      target: {
        en: 'I have a reservation.',
        es: 'Tengo una reserva.',
        hi: 'मैंने कमरा बुक किया है।',
        de: 'Ich habe ein Zimmer reserviert.',
        zh: '我预订了房间。',
        fr: "J'ai une réservation.",
        ja: '予約しています。',
      },
    },
    {
      prompt: {
        en: 'You get your key. Ask when breakfast is.',
        es: 'Te dan la llave. Pregunta la hora del desayuno.',
        hi: 'चाबी मिल गई। नाश्ते का समय पूछिए।',
        de: 'Du bekommst den Schlüssel. Frag nach der Frühstückszeit.',
        zh: '你拿到了房卡。问问早餐时间。',
        fr: "On te donne la clé. Demande l'heure du petit-déjeuner.",
        ja: '鍵をもらいました。朝食の時間を聞きましょう。',
      },
      target: {
        en: 'What time is breakfast?',
        es: '¿A qué hora es el desayuno?',
        hi: 'नाश्ता कितने बजे है?',
        de: 'Wann gibt es Frühstück?',
        zh: '早餐几点开始？',
        fr: 'À quelle heure est le petit-déjeuner ?',
        ja: '朝ご飯は何時ですか？',
      },
    },
    {
      prompt: {
        en: 'You want to get online. Ask for the password.',
        es: 'Quieres conectarte. Pide la contraseña.',
        hi: 'आपको इंटरनेट चाहिए। पासवर्ड पूछिए।',
        de: 'Du willst ins Internet. Frag nach dem Passwort.',
        zh: '你想上网。问问密码。',
        fr: 'Tu veux te connecter. Demande le mot de passe.',
        ja: 'ネットを使いたいです。パスワードを聞きましょう。',
      },
      target: {
        en: 'What is the password?',
        es: '¿Cuál es la contraseña?',
        hi: 'पासवर्ड क्या है?',
        de: 'Wie lautet das Passwort?',
        zh: '密码是多少？',
        fr: 'Quel est le mot de passe ?',
        ja: 'パスワードは何ですか？',
      },
    },
    {
      prompt: {
        en: 'It is time to leave. Ask them to get you a taxi.',
        es: 'Es hora de irse. Pide un taxi.',
        hi: 'जाने का समय हो गया। टैक्सी मँगवाइए।',
        de: 'Du reist ab. Lass dir ein Taxi rufen.',
        zh: '该走了。让前台叫出租车。',
        fr: 'Il est temps de partir. Fais appeler un taxi.',
        ja: '出発の時間です。タクシーを頼みましょう。',
      },
      target: {
        en: 'Please call a taxi.',
        es: 'Llame un taxi, por favor.',
        hi: 'कृपया टैक्सी बुलाइए।',
        de: 'Bitte rufen Sie ein Taxi.',
        zh: '请帮我叫一辆出租车。',
        fr: "Appelez un taxi, s'il vous plaît.",
        ja: 'タクシーを呼んでください。',
      },
    },
  ],
};
