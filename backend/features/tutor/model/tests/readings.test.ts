import fc from 'fast-check';

import { lineUpKana } from '../readings/furigana';
import { lineUp } from '../readings/lineUp';
import { romanise } from '../readings/romaji';

/** `漢字=かんじ/…` in, and the line with each reading in brackets out. */
function read(lang, line, given) {
  const words = given.split('/').map((word) => {
    const [text, reading] = word.split('=');
    return { text, reading };
  });
  return lineUp(line, words, lang)
    ?.map(({ text, reading }) => (reading ? `[${text}|${reading}]` : text))
    .join('');
}

test.each([
  ['ja', '二人です。', '二人=ふたり/です=です', '[二人|ふたり]です。'],
  ['ja', '二人です。', '二人です。=フタリデス。', '[二人|ふたり]です。'],
  ['ja', 'お願いします', 'お願いします=おねがいします', 'お[願|ねが]いします'],
  ['ja', '私は食べ物', '私は食べ物=わたしわ たべもの', '[私|わたし]は[食|た]べ[物|もの]'],
  ['ja', '3ヶ月、人々', '3ヶ月=さんかげつ/人々=ひとびと', '[3ヶ月|さんかげつ]、[人々|ひとびと]'],
  ['ja', '母は花', '母は花=ははははな', '[母は花|ははははな]'],
  ['zh', '你去哪儿？', '你=nǐ/去=qù/哪儿=nǎr/？=?', '[你|nǐ][去|qù][哪儿|nǎr]？'],
  ['zh', 'Wren 的女儿', "Wren=Wren/的=de/女儿=nǚ'ér", "Wren [的|de][女儿|nǚ'ér]"],
  ['hi', 'मुझे पानी।', 'मुझे=mujhe/पानी।=paani.', '[मुझे|mujhe] [पानी|paani]।'],
])('%s: %s lines up with %s', (lang, line, given, expected) => {
  expect(read(lang, line, given)).toBe(expected);
});

test.each([
  ['a word is left out', 'ja', '水を飲む', '水=みず'],
  ['a word is not in the line', 'ja', '水を飲む', '水=みず/飲みます=のみます'],
  ['the words are out of order', 'ja', '水を飲む', '飲む=のむ/水=みず'],
  ['the kana differ', 'ja', '飲む', '飲む=のみ'],
  ['it is not kana', 'ja', '水', '水=mizu'],
  ['it repeats the kanji', 'ja', '水', '水=水'],
  ['a syllable is missing', 'zh', '银行', '银行=yín'],
  ['it is a translation', 'zh', '我', '我=myself and I'],
  ['it is empty', 'zh', '儿', '儿='],
  ['it is not in Latin letters', 'hi', 'पानी', 'पानी=पानी'],
  ['it has fewer words', 'hi', 'मुझे पानी', 'मुझे पानी=mujhe'],
])('no reading is shown where %s', (_why, lang, line, given) => {
  expect(read(lang, line, given)).toBeUndefined();
});

test('whatever the model gives, a reading never changes the line or leaves a kanji unread', () => {
  const textOf = (letters) => fc.string({ unit: fc.constantFrom(...letters), maxLength: 3 });
  const word = fc.record({ text: textOf('二人水はー。'), reading: textOf('ふたはわ') });
  const property = fc.property(fc.array(word, { maxLength: 3 }), textOf('水は。'), (words, gap) => {
    const line = words.map(({ text }) => text).join(gap);
    const pieces = lineUp(line, words, 'ja');
    fc.pre(pieces !== null);

    expect(pieces.map(({ text }) => text).join('')).toBe(line);
    expect(pieces.filter(({ text, reading }) => !reading && /[二人水]/.test(text))).toEqual([]);
  });
  fc.assert(property, { seed: 4, numRuns: 500 });
});

test.each([
  [
    'こんにちは！今日は元気ですか？',
    'こんにちはきょうはげんきですか',
    'konnichiwa! kyou wa genki desu ka?',
  ],
  ['はい、犬を飼っています。', 'はいいぬをかっています', 'hai, inu o katte imasu.'],
  ['駅へ行ったら、電話します。', 'えきへいったらでんわします', 'eki e ittara, denwa shimasu.'],
  ['カフェでパーティーです。', 'かふぇでぱーてぃーです', 'kafe de paatii desu.'],
  ['母は「はじめまして」', 'ははははじめまして', 'haha wa ‘hajimemashite’'],
])('%s is put in Latin letters as it is said', (line, kana, romaji) => {
  expect(romanise(lineUpKana(line, kana))).toBe(romaji);
});

test('Latin letters and digits in a Japanese line stay as they are', () => {
  expect(romanise([{ text: 'Wren です。3 つ', reading: null }])).toBe('Wren desu. 3 tsu');
});
