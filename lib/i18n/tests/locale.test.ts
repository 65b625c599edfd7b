import { pickLocale } from '../locale';

function device(tags) {
  return tags.map((tag) => {
    const [languageCode, regionCode = null] = tag.split('-');
    return { languageCode, regionCode };
  });
}

test.each([
  ['device', ['en-GB'], { lang: 'en', tag: 'en-GB' }],
  ['device', ['pt-BR', 'es-419', 'en-US'], { lang: 'es', tag: 'es-419' }],
  ['device', ['ja'], { lang: 'ja', tag: 'ja' }],
  ['device', ['ko-KR'], { lang: 'en', tag: 'en' }],
  ['de', ['fr-CH', 'de-CH'], { lang: 'de', tag: 'de-CH' }],
  ['hi', ['en-US'], { lang: 'hi', tag: 'hi' }],
])('the choice "%s" on a device set to %j gives %j', (choice, tags, locale) => {
  expect(pickLocale(choice, device(tags))).toEqual(locale);
});
