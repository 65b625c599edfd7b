import fc from 'fast-check';

import { LEVELS } from '@/domain/levels';

import { findLearnerStart, splitUnits } from '../logic/echo';
import { withUnsavedAsOne } from '../logic/exchanges';
import { soundsFinished, turnTiming } from '../logic/turnTaking';

test.each([
  ['en', 'I went to the', 'I went to the park'],
  ['es', 'Me gusta PORQUE.', 'Me gusta porque es barato.'],
  ['de', 'Ich möchte', 'Ich möchte einen Tee'],
  ['fr', 'Hier j’ai', 'Hier j’ai dormi'],
  ['hi', 'मुझे चाय और', 'मुझे चाय पसंद है।'],
  ['zh', '我喜欢', '我喜欢喝茶'],
  ['ja', '私はお茶を', 'こんにちは'],
  ['en', 'Well, yesterday,', 'Where are you from?'],
])('in %s, "%s" promises more and "%s" does not', (lang, open, closed) => {
  expect(soundsFinished(open, lang)).toBe(false);
  expect(soundsFinished(closed, lang)).toBe(true);
});

test('beginners get longer, and every level gets 3 s in mid-sentence', () => {
  const waits = (text) => LEVELS.map((level) => turnTiming(text, { lang: 'de', level }).endAfterMs);
  const finished = waits('Ich trinke Tee');

  expect(finished).toEqual([...new Set(finished)].sort((a, b) => b - a));
  expect(Math.min(...waits('Ich möchte'))).toBeGreaterThan(3000);
});

test.each([
  ['es', '¡Hola! ¿Cómo estás hoy?', 'ola cómo estás ho', null],
  ['es', '¿Tienes dos gatos?', 'tienes 2 gatos', null],
  ['es', '¿Cómo estás hoy?', 'cómo estás más despacio', 'más despacio'],
  ['es', '¿Te gusta el café?', 'me gusta el té', 'me gusta el té'],
  ['de', 'Möchtest du eine Tasse Tee?', 'einen Tee', 'einen Tee'],
  ['zh', '很好！你喜欢什么？', '很好你喜欢', null],
  ['zh', '很好！你喜欢什么？', '很好等一下', '等 一 下'],
])('in %s, while Wren says "%s", hearing "%s" gives %s', (lang, spoken, heard, own) => {
  const units = splitUnits(heard, lang);
  const start = findLearnerStart(units, spoken, lang);
  expect(start === null ? null : units.slice(start).join(' ')).toBe(own);
});

test('no part of what Wren says is taken for the learner, with gaps or with a word misheard', () => {
  const spoken = 'Muy bien, Ana. ¿Qué te gusta hacer los fines de semana con tu familia?';
  const words = spoken
    .toLowerCase()
    .replace(/[,.¿?]/g, '')
    .split(' ');
  const place = fc.nat(words.length - 1);
  fc.assert(
    fc.property(fc.subarray(words), place, place, (withGaps, misheard, last) => {
      const withSlip = words.with(misheard, 'ruido').slice(0, last + 1);
      expect(findLearnerStart(withGaps, spoken, 'es')).toBeNull();
      expect(findLearnerStart(withSlip, spoken, 'es')).toBeNull();
    })
  );
});

test('a turn that failed while the next was being spoken is sent again with it', () => {
  const exchanges = [
    { turnId: 'a', stage: 'over', said: 'uno', saved: [] },
    { turnId: 'b', stage: 'cutShort', said: 'dos', saved: null },
    { turnId: 'c', stage: 'open', said: 'tres', saved: null },
  ];
  expect(withUnsavedAsOne(exchanges, 'es')).toMatchObject([
    exchanges[0],
    { turnId: 'b', stage: 'sent', said: 'dos tres' },
  ]);
});
