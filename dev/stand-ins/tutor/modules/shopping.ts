import type { WrittenModule } from './types';

export const shopping: WrittenModule = {
  keywords: /shopping|compras|ख़?रीदारी|einkauf|购物|买衣服|achats|買い物/i,
  steps: [
    {
      prompt: {
        en: 'An assistant offers help. Say that you want a shirt.',
        es: 'Un dependiente se acerca. Di que quieres una camisa.',
        hi: 'दुकानदार पास आता है। बताइए कि आपको कमीज़ लेनी है।',
        de: 'Ein Verkäufer kommt. Sag, dass du ein Hemd suchst.',
        zh: '店员过来了。告诉他你要买衬衫。',
        fr: 'Un vendeur arrive. Dis que tu veux une chemise.',
        ja: '店員が来ました。シャツがほしいと伝えましょう。',
      },
      target: {
        en: "I'm looking for a shirt.",
        es: 'Busco una camisa.',
        hi: 'मुझे एक कमीज़ चाहिए।',
        de: 'Ich suche ein Hemd.',
        zh: '我想买一件衬衫。',
        fr: 'Je cherche une chemise.',
        ja: 'シャツを探しています。',
      },
    },
    {
      prompt: {
        en: 'It is too tight. Ask for a bigger one.',
        es: 'Te queda pequeña. Pide una más grande.',
        hi: 'यह तंग है। इससे बड़ी माँगिए।',
        de: 'Es ist zu eng. Frag nach einem größeren.',
        zh: '这件太小。问问有没有更大的。',
        fr: 'Elle est trop serrée. Demandes-en une plus grande.',
        ja: 'きついです。別のサイズがあるか聞きましょう。',
      },
      target: {
        en: 'Do you have a bigger size?',
        es: '¿Tiene una talla más grande?',
        hi: 'क्या इससे बड़ी कमीज़ है?',
        de: 'Haben Sie es eine Nummer größer?',
        zh: '有大一点的吗？',
        fr: 'Vous avez une taille plus grande ?',
        ja: '大きいサイズはありますか？',
      },
    },
    {
      prompt: {
        en: 'This one fits. Ask the price.',
        es: 'Esta te queda bien. Pregunta el precio.',
        hi: 'यह ठीक है। दाम पूछिए।',
        de: 'Dieses passt. Frag nach dem Preis.',
        zh: '这件正合适。问问价格。',
        fr: 'Celle-ci te va. Demande le prix.',
        ja: 'ぴったりです。値段を聞きましょう。',
      },
      target: {
        en: 'How much is it?',
        es: '¿Cuánto cuesta?',
        hi: 'यह कितने की है?',
        de: 'Wie viel kostet das?',
        zh: '这件多少钱？',
        fr: 'Combien ça coûte ?',
        ja: 'いくらですか？',
      },
    },
    {
      prompt: {
        en: 'You have no cash. Ask to use your card.',
        es: 'No llevas efectivo. Pregunta si aceptan tarjeta.',
        hi: 'आपके पास नकद नहीं है। कार्ड के बारे में पूछिए।',
        de: 'Du hast kein Bargeld. Frag nach Kartenzahlung.',
        zh: '你没带现金。问问能不能用卡。',
        fr: "Tu n'as pas d'espèces. Demande à utiliser ta carte.",
        ja: '現金がありません。カードが使えるか聞きましょう。',
      },
      target: {
        en: 'Can I pay by card?',
        es: '¿Puedo pagar con tarjeta?',
        hi: 'क्या कार्ड चलेगा?',
        de: 'Kann ich mit Karte zahlen?',
        zh: '可以刷卡吗？',
        fr: 'Je peux payer par carte ?',
        ja: 'カードで払えますか？',
      },
    },
  ],
};
