import type { LangCode } from '@/domain/languages';
import type { CorrectionCategory } from '@/schemas/corrections';

interface MistakeKind {
  category: CorrectionCategory;
  reasons: Record<LangCode, string>;
}

export const MISTAKE_KINDS = {
  passingState: {
    category: 'grammar',
    reasons: {
      en: 'Use “estar”, not “ser”, for how someone feels or where they are.',
      es: 'Para un estado o un lugar se usa «estar», no «ser».',
      hi: 'हालत या जगह बताने के लिए “ser” नहीं, “estar” आता है।',
      de: 'Für Befinden und Ort nimmt man „estar“, nicht „ser“.',
      zh: '表示状态或位置要用“estar”，不用“ser”。',
      fr: 'Pour un état ou un lieu, on emploie « estar », pas « ser ».',
      ja: '状態や場所には「ser」ではなく「estar」を使います。',
    },
  },
  otherVerb: {
    category: 'vocab',
    reasons: {
      en: 'This expression takes a different verb.',
      es: 'Esta expresión se forma con otro verbo.',
      hi: 'इस बात के लिए दूसरी क्रिया आती है।',
      de: 'Dieser Ausdruck wird mit einem anderen Verb gebildet.',
      zh: '这个说法要用另一个动词。',
      fr: 'Cette expression se construit avec un autre verbe.',
      ja: 'この表現には別の動詞を使います。',
    },
  },
  otherWord: {
    category: 'vocab',
    reasons: {
      en: 'A different word is used for this meaning.',
      es: 'Con este sentido se usa otra palabra.',
      hi: 'इस अर्थ में दूसरा शब्द आता है।',
      de: 'In dieser Bedeutung nimmt man ein anderes Wort.',
      zh: '表达这个意思要用另一个词。',
      fr: 'Dans ce sens, on emploie un autre mot.',
      ja: 'この意味では別の言葉を使います。',
    },
  },
  verbAgreement: {
    category: 'grammar',
    reasons: {
      en: 'The verb must agree with its subject.',
      es: 'El verbo debe concordar con el sujeto.',
      hi: 'क्रिया कर्ता के अनुसार होनी चाहिए।',
      de: 'Das Verb muss zum Subjekt passen.',
      zh: '动词要和主语保持一致。',
      fr: "Le verbe doit s'accorder avec son sujet.",
      ja: '動詞は主語に合わせます。',
    },
  },
  gender: {
    category: 'grammar',
    reasons: {
      en: 'This word must match the gender of the noun.',
      es: 'Esta palabra debe concordar en género con el sustantivo.',
      hi: 'यह शब्द संज्ञा के लिंग के अनुसार होना चाहिए।',
      de: 'Dieses Wort muss zum Geschlecht des Nomens passen.',
      zh: '这个词要和名词的性保持一致。',
      fr: "Ce mot doit s'accorder en genre avec le nom.",
      ja: 'この語は名詞の性に合わせます。',
    },
  },
  nounCase: {
    category: 'grammar',
    reasons: {
      en: "The noun's role in the sentence calls for another case.",
      es: 'La función del sustantivo en la frase pide otro caso.',
      hi: 'वाक्य में इस शब्द की भूमिका के लिए दूसरा कारक चाहिए।',
      de: 'Hier braucht das Nomen einen anderen Fall.',
      zh: '名词在这里要用另一个格。',
      fr: 'La fonction du nom dans la phrase demande un autre cas.',
      ja: '文中での役割に合った格を使います。',
    },
  },
  plural: {
    category: 'grammar',
    reasons: {
      en: 'More than one needs the plural.',
      es: 'Si hay más de uno, se usa el plural.',
      hi: 'एक से ज़्यादा के लिए बहुवचन आता है।',
      de: 'Bei mehr als einem steht der Plural.',
      zh: '不止一个时要用复数。',
      fr: 'Quand il y en a plusieurs, il faut le pluriel.',
      ja: '二つ以上のときは複数形にします。',
    },
  },
  pastForm: {
    category: 'grammar',
    reasons: {
      en: 'This needs the right form of the past tense.',
      es: 'Aquí hace falta la forma correcta del pasado.',
      hi: 'यहाँ भूतकाल का सही रूप चाहिए।',
      de: 'Hier braucht man die richtige Vergangenheitsform.',
      zh: '说过去的事要用正确的形式。',
      fr: 'Il faut ici la bonne forme du passé.',
      ja: 'ここは正しい過去形にします。',
    },
  },
  negation: {
    category: 'grammar',
    reasons: {
      en: 'This word is made negative in another way.',
      es: 'Esta palabra se niega de otra manera.',
      hi: 'इस शब्द का निषेध दूसरे ढंग से होता है।',
      de: 'Dieses Wort wird anders verneint.',
      zh: '这个词要用另一种否定形式。',
      fr: 'La négation se forme autrement ici.',
      ja: 'この語は否定の形が違います。',
    },
  },
  linkingWord: {
    category: 'grammar',
    reasons: {
      en: 'A different preposition or particle goes here.',
      es: 'Aquí va otra preposición o partícula.',
      hi: 'यहाँ दूसरा संबंधबोधक शब्द आता है।',
      de: 'Hier steht eine andere Präposition oder Partikel.',
      zh: '这里要用另一个介词或助词。',
      fr: 'Il faut ici une autre préposition ou particule.',
      ja: 'ここは別の助詞や前置詞を使います。',
    },
  },
  beforeVowel: {
    category: 'grammar',
    reasons: {
      en: 'This word changes before a vowel sound.',
      es: 'Esta palabra cambia delante de un sonido vocálico.',
      hi: 'स्वर से पहले यह शब्द बदल जाता है।',
      de: 'Vor einem Vokal ändert sich dieses Wort.',
      zh: '这个词在元音前要变形。',
      fr: 'Ce mot change devant une voyelle.',
      ja: 'この語は母音の前で形が変わります。',
    },
  },
  extraWord: {
    category: 'grammar',
    reasons: {
      en: 'There is one word too many here.',
      es: 'Aquí sobra una palabra.',
      hi: 'यहाँ एक शब्द फ़ालतू है।',
      de: 'Hier ist ein Wort zu viel.',
      zh: '这里多了一个词。',
      fr: 'Il y a ici un mot de trop.',
      ja: 'ここには余分な語があります。',
    },
  },
  measureWord: {
    category: 'vocab',
    reasons: {
      en: 'This noun is counted with another measure word.',
      es: 'Este sustantivo se cuenta con otro clasificador.',
      hi: 'इस संज्ञा को गिनने के लिए दूसरा शब्द आता है।',
      de: 'Dieses Nomen braucht ein anderes Zählwort.',
      zh: '这个名词要用另一个量词。',
      fr: 'Ce nom se compte avec un autre classificateur.',
      ja: 'この名詞には別の助数詞を使います。',
    },
  },
  wordOrder: {
    category: 'word_order',
    reasons: {
      en: 'These words go in another order.',
      es: 'Estas palabras van en otro orden.',
      hi: 'इन शब्दों का क्रम अलग होता है।',
      de: 'Diese Wörter stehen in einer anderen Reihenfolge.',
      zh: '这几个词的顺序不对。',
      fr: 'Ces mots se placent dans un autre ordre.',
      ja: '語順が違います。',
    },
  },
  capital: {
    category: 'spelling',
    reasons: {
      en: 'This word starts with a capital letter.',
      es: 'Esta palabra empieza con mayúscula.',
      hi: 'यह शब्द बड़े अक्षर से शुरू होता है।',
      de: 'Dieses Wort schreibt man groß.',
      zh: '这个词的首字母要大写。',
      fr: 'Ce mot prend une majuscule.',
      ja: 'この語は大文字で始めます。',
    },
  },
  spelling: {
    category: 'spelling',
    reasons: {
      en: 'This word is spelled differently.',
      es: 'Esta palabra se escribe de otra manera.',
      hi: 'इस शब्द की वर्तनी अलग है।',
      de: 'Dieses Wort schreibt man anders.',
      zh: '这个词的写法不对。',
      fr: "Ce mot s'écrit autrement.",
      ja: 'この語は書き方が違います。',
    },
  },
} satisfies Record<string, MistakeKind>;

/** The fix may name the pattern's groups, as `$1`. */
export type MistakeRule = readonly [kind: keyof typeof MISTAKE_KINDS, pattern: RegExp, fix: string];
