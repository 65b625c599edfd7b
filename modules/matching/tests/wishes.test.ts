import { wishesFor, withLanguage, withMaxLevel, withMinLevel } from '../logic/wishes';

const learner = {
  activeLang: 'fr',
  learning: [{ lang: 'fr', level: 'B1' }],
  spokenLangs: ['en'],
  interests: [],
};
const usual = wishesFor(learner, null);

test('the usual range starts one level below, and is open in a language that one speaks', () => {
  expect(usual).toEqual({
    lang: 'fr',
    minLevel: 'A2',
    maxLevel: 'C2',
    mode: 'voice',
    sameInterests: false,
  });
  expect(withLanguage(usual, 'en', learner)).toMatchObject({
    lang: 'en',
    minLevel: 'A1',
    maxLevel: 'C2',
  });
});

test('what is remembered gives way to a changed profile', () => {
  const remembered = {
    lang: 'ja',
    minLevel: 'A1',
    maxLevel: 'A1',
    mode: 'text',
    sameInterests: true,
  };
  expect(wishesFor(learner, remembered)).toEqual({ ...usual, mode: 'text' });
});

test('one end of the range pushes the other', () => {
  const lowest = withMaxLevel(usual, 'A1');
  expect(lowest).toMatchObject({ minLevel: 'A1', maxLevel: 'A1' });
  expect(withMinLevel(lowest, 'C1')).toMatchObject({ minLevel: 'C1', maxLevel: 'C1' });
});
