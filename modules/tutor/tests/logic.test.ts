import fc from 'fast-check';

import { draftWithHint } from '../logic/draft';
import { NO_REPLY, withDelta } from '../logic/growingReply';
import { withTurn } from '../logic/transcript';

function deltasOf(pieces) {
  return pieces.map((text, index) => {
    return { clientId: 'a', text, offset: pieces.slice(0, index).join('').length };
  });
}

const piecesOfReply = fc.array(fc.string({ minLength: 1, unit: 'grapheme' }), { minLength: 1 });

test('the pieces of a reply add up to it, also after an attempt that failed halfway', () => {
  fc.assert(
    fc.property(piecesOfReply, piecesOfReply, (failed, pieces) => {
      const shown = [...deltasOf(failed), ...deltasOf(pieces)].reduce(withDelta, NO_REPLY);
      expect(shown.text).toBe(pieces.join(''));
    })
  );
});

test('a reply stops growing at a piece that was missed', () => {
  fc.assert(
    fc.property(piecesOfReply, fc.nat(), (pieces, draw) => {
      const missed = draw % pieces.length;
      const shown = deltasOf(pieces).toSpliced(missed, 1).reduce(withDelta, NO_REPLY);
      expect(shown.text).toBe(pieces.slice(0, missed).join(''));
    })
  );
});

test('a transcript holds the latest turn of each client id, once and in its first place', () => {
  const sends = fc.array(fc.tuple(fc.constantFrom('a', 'b', 'c'), fc.string()));
  const linesOf = ([clientId, text]) => [
    { role: 'user', clientId, text },
    { role: 'tutor', text },
  ];

  fc.assert(
    fc.property(sends, (sent) => {
      const turns = sent.map((send) => ({ messages: linesOf(send) }));
      const latest = [...new Map(sent)];
      expect(turns.reduce(withTurn, { messages: [], messageCount: 0 })).toEqual({
        messages: latest.flatMap(linesOf),
        messageCount: latest.length,
      });
    })
  );
});

test.each([
  ['', 'No.'],
  ['Sí.', 'No.'],
  ['Pues ', 'Pues No.'],
  ['Pues Sí.', 'Pues No.'],
])('a hint turns the draft %j into %j', (draft, expected) => {
  expect(draftWithHint(draft, 'No.', [{ text: 'Sí.' }, { text: 'No.' }])).toBe(expected);
});
