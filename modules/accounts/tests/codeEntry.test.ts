import fc from 'fast-check';

import { afterTyping, withoutLastDigit } from '../logic/codeEntry';

const anyEntry = fc.record({ code: fc.stringMatching(/^\d{0,6}$/), cell: fc.nat(5) });

test.each([
  ['048213', '048213'],
  ['123 456', '123456'],
  ['１２３４５６', '123456'],
  ['Your code is 048213. It works for 10 minutes.', '048213'],
  ['abc', ''],
])('%s in the first cell gives "%s"', (pasted, code) => {
  expect(afterTyping({ code: '', cell: 0 }, pasted).code).toBe(code);
});

test.each(['9', '29', '92'])('a cell that held 2 and now reads %s holds 9', (cellText) => {
  expect(afterTyping({ code: '1234', cell: 1 }, cellText)).toEqual({ code: '1934', cell: 2 });
});

test('Backspace in an empty cell takes the last digit, if there is one', () => {
  expect(withoutLastDigit('12')).toEqual({ code: '1', cell: 1 });
  expect(withoutLastDigit('')).toEqual({ code: '', cell: 0 });
});

test('a whole code replaces what was there, in whichever cell it lands', () => {
  fc.assert(
    fc.property(anyEntry, fc.stringMatching(/^\d{6}$/), (entry, code) => {
      expect(afterTyping(entry, code)).toEqual({ code, cell: 5 });
    })
  );
});

test('whatever is typed, there are at most six digits and no gap before the focus', () => {
  fc.assert(
    fc.property(anyEntry, fc.string(), (entry, cellText) => {
      const { code, cell } = afterTyping(entry, cellText);
      expect(code).toMatch(/^\d{0,6}$/);
      expect(cell).toBeLessThanOrEqual(Math.min(code.length, 5));
    })
  );
});
