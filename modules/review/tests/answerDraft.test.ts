import { isRightDraft } from '../logic/answerDraft';

const card = {
  lang: 'de',
  source: 'typed',
  original: 'Der hund bellt',
  corrected: 'Der Hund bellt.',
};

test.each([
  ['Der Hund', 'bellt', true],
  ['Der hund', 'bellt', false],
  ['Der', 'der hund bellt', true],
  ['', 'der hund bellt', true],
  ['Der hund bellt', '', false],
])('"%s" typed and then "%s" spoken is right: %s', (typed, spoken, isRight) => {
  expect(isRightDraft({ typed, spoken }, card)).toBe(isRight);
});
