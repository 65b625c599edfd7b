import fc from 'fast-check';

import { hasGap, linesOf, withLatestPage, withMessages, withReading } from '../logic/chat';
import { langOfScript } from '../logic/script';

const NOON = '2027-03-01T12:00:00';
const message = (seq, more = {}) => ({
  id: `m${seq}`,
  seq,
  clientId: `c${seq}`,
  fromId: 'ana',
  toId: 'ben',
  text: 'Hola',
  sentAt: NOON,
  readAt: null,
  ...more,
});
const run = (from, to) => [...Array(to - from + 1).keys()].map((index) => message(from + index));

test('messages in any order, with repeats, give the same chat', () => {
  const twice = [...run(1, 8), ...run(1, 8)];
  fc.assert(
    fc.property(fc.shuffledSubarray(twice, { minLength: twice.length }), (arrivals) => {
      expect(arrivals.reduce((chat, next) => withMessages(chat, [next]), [])).toEqual(run(1, 8));
    }),
    { seed: 6 }
  );
});

test('the latest page leaves no hidden gap, and keeps what came while it was on its way', () => {
  fc.assert(
    fc.property(fc.nat(30), fc.integer({ min: 1, max: 30 }), (held, pageStart) => {
      const pageEnd = Math.max(held, pageStart + 5);
      const chat = withLatestPage([...run(1, held), message(pageEnd + 1)], run(pageStart, pageEnd));

      expect(hasGap(chat)).toBe(false);
      expect(chat).toEqual(run(pageStart <= held + 1 ? 1 : pageStart, pageEnd + 1));
    }),
    { seed: 6 }
  );
});

test('a late page does not make a read message unread', () => {
  const read = withReading(run(1, 2), { senderId: 'ana', upToSeq: 1, readAt: NOON });
  expect(withLatestPage(read, run(1, 2)).map(({ readAt }) => readAt)).toEqual([NOON, null]);
});

test('lines start each day once, and show a message that is both stored and queued once', () => {
  const chat = [
    message(1),
    message(2, { readAt: NOON }),
    message(3, { sentAt: '2027-03-02T00:00:00' }),
  ];
  const queue = [message(3), message(4), message(5, { toId: 'cleo' })];

  expect(linesOf(chat, queue, 'ben')).toMatchObject([
    { key: 'c1', startsDay: true, isRead: true },
    { key: 'c2', startsDay: false, isRead: true },
    { key: 'c3', startsDay: true, isRead: false },
    { key: 'c4', kind: 'queued' },
  ]);
});

test.each([
  ['直す', ['zh'], 'ja'],
  ['直 骨', ['ja', 'zh'], 'ja'],
  ['你好', ['es'], 'zh'],
  ['नमस्ते', ['es'], 'hi'],
  ['Hola', ['ja'], undefined],
])('%s, for a reader of %j, is drawn as %s', (text, langs, lang) => {
  expect(langOfScript(text, langs)).toBe(lang);
});
