import { createStoppedClock } from '@/dev/stand-ins/clock';

import { createEar } from '../logic/ear';

test.each([
  ['zh', '你好我是安娜', '你好，我是安娜。'],
  ['ja', 'はい元気です', 'はい、元気です。'],
  ['fr', 'salut ça va', 'Salut ! Ça va ?'],
])(
  'punctuation that the %s recogniser adds to a sent turn is no new word',
  (lang, interim, final) => {
    const start = jest.fn();
    const onWords = jest.fn();
    const ear = createEar(
      { clock: createStoppedClock(), recogniser: { start } },
      { lang, onWords }
    );
    ear.open();
    const [[{ onResult }]] = start.mock.calls;

    onResult(interim, false);
    ear.clear();
    onResult(final, true);

    expect(onWords.mock.calls).toEqual([[interim, true]]);
  }
);
