import type { WrittenModule } from './types';

export const food: WrittenModule = {
  keywords:
    /food|restaurant|caf[eé]|comida|comer|खाना|रेस्टोरेंट|essen|点菜|点餐|餐厅|manger|repas|注文|レストラン/i,
  steps: [
    {
      prompt: {
        en: 'You come in with a friend. Ask for a table.',
        es: 'Llegas con un amigo. Pide una mesa.',
        hi: 'आप एक दोस्त के साथ आए हैं। मेज़ माँगिए।',
        de: 'Du kommst mit einem Freund. Bitte um einen Tisch.',
        zh: '你和一个朋友来到餐厅。告诉服务员有几位。',
        fr: 'Tu arrives avec un ami. Demande une table.',
        ja: '友達と店に入りました。人数を伝えましょう。',
      },
      target: {
        en: 'A table for two, please.',
        es: 'Una mesa para dos, por favor.',
        hi: 'दो लोगों के लिए मेज़ चाहिए।',
        de: 'Einen Tisch für zwei, bitte.',
        zh: '我们两个人。',
        fr: "Une table pour deux, s'il vous plaît.",
        ja: '二人です。',
      },
    },
    {
      prompt: {
        en: 'You are thirsty. Ask for water.',
        es: 'Tienes sed. Pide agua.',
        hi: 'आपको प्यास लगी है। पानी माँगिए।',
        de: 'Du hast Durst. Bitte um Wasser.',
        zh: '你渴了。向服务员要水。',
        fr: "Tu as soif. Demande de l'eau.",
        ja: 'のどがかわきました。水を頼みましょう。',
      },
      target: {
        en: 'Some water, please.',
        es: 'Un vaso de agua, por favor.',
        hi: 'मुझे पानी चाहिए।',
        de: 'Ein Glas Wasser, bitte.',
        zh: '请给我一杯水。',
        fr: "Un verre d'eau, s'il vous plaît.",
        ja: '水をください。',
      },
    },
    {
      prompt: {
        en: 'The waiter is back. Order the soup.',
        es: 'El camarero vuelve. Pide la sopa.',
        hi: 'वेटर लौट आया है। सूप मँगाइए।',
        de: 'Der Kellner ist zurück. Bestell die Suppe.',
        zh: '服务员回来了。点一份汤。',
        fr: 'Le serveur revient. Commande la soupe.',
        ja: '店員が戻ってきました。スープを注文しましょう。',
      },
      target: {
        en: "I'd like the soup.",
        es: 'Quiero la sopa.',
        hi: 'मेरे लिए सूप लाइए।',
        de: 'Ich nehme die Suppe.',
        zh: '我要一碗汤。',
        fr: 'Je vais prendre la soupe.',
        ja: 'スープをお願いします。',
      },
    },
    {
      prompt: {
        en: 'You have finished. Ask for the bill.',
        es: 'Has terminado. Pide la cuenta.',
        hi: 'खाना हो गया। बिल माँगिए।',
        de: 'Du bist fertig. Verlang die Rechnung.',
        zh: '你吃完了。请服务员结账。',
        fr: "Tu as fini. Demande l'addition.",
        ja: '食べ終わりました。会計を頼みましょう。',
      },
      target: {
        en: 'Can I have the bill, please?',
        es: 'La cuenta, por favor.',
        hi: 'कृपया बिल लाइए।',
        de: 'Die Rechnung, bitte.',
        zh: '服务员，买单。',
        fr: "L'addition, s'il vous plaît.",
        ja: 'お会計をお願いします。',
      },
    },
  ],
};
