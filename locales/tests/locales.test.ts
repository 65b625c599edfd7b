import { readdirSync, readFileSync } from 'node:fs';

import { LANG_CODES } from '@/domain/languages';
import { PLURAL_SUFFIX, textsIn } from '@/tests/support/texts';

const SOURCE_FOLDERS = ['backend', 'components', 'hooks', 'lib', 'modules', 'schemas', 'state'];

const english = textsIn('en');

/** Each key that a language must have, with the English text to translate. */
function wantedIn(lang) {
  const { pluralCategories } = new Intl.PluralRules(lang).resolvedOptions();
  return new Map(
    [...english].flatMap(([key, text]) => {
      if (!PLURAL_SUFFIX.test(key)) return [[key, text]];
      const forms = pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`));
      return forms.map((form) => [form, english.get(form) ?? text]);
    })
  );
}

const placeholdersOf = (text) => (text.match(/{+[^{}]*}+/g) ?? []).sort().join(' ');

test.each(LANG_CODES)('%s has every text, in its own plural forms, and no other', (lang) => {
  const [wanted, written] = [wantedIn(lang), textsIn(lang)];
  const faults = [];

  for (const [key, source] of wanted) {
    const text = written.get(key);
    if (!text) faults.push(`missing ${key} = ${source}`);
    else if (placeholdersOf(text) !== placeholdersOf(source)) {
      faults.push(`${key} must have the placeholders of: ${source}`);
    }
  }
  for (const key of written.keys()) {
    if (!wanted.has(key)) faults.push(`extra ${key}`);
  }
  expect(faults).toEqual([]);
});

/** Matches the keys that the code spells out. A `${…}` in a template stands for any one name. */
function keysNamedIn(code) {
  const literals = code.match(/(?<=')[\w.:]+(?=')/g) ?? [];
  const templates =
    code.replace(/\$\{[^{}`]+\}/g, '*').match(/(?<=`)[\w.:*]*\.[\w.*]+(?=`)/g) ?? [];
  const patterns = [...literals, ...templates.filter((template) => /\w/.test(template))];
  return new RegExp(`^(${patterns.join('|').replaceAll('.', '\\.').replaceAll('*', '\\w+')})$`);
}

function readSources() {
  return SOURCE_FOLDERS.flatMap((folder) =>
    readdirSync(folder, { recursive: true }).map((file) => `${folder}/${file}`)
  )
    .filter((file) => /\.tsx?$/.test(file) && !file.includes('/tests/'))
    .map((file) => {
      const code = readFileSync(file, 'utf8');
      return { file, code, named: keysNamedIn(code) };
    });
}

function uses({ file, code, named }, fullKey) {
  const [namespace, key] = fullKey.split(':');
  const isInScope = () => file.includes(`/${namespace}/`) || code.includes(`'${namespace}'`);
  return named.test(fullKey) || (named.test(key) && isInScope());
}

test('the code uses every text', () => {
  const sources = readSources();
  const keys = new Set([...english.keys()].map((key) => key.replace(PLURAL_SUFFIX, '')));
  const unused = [...keys].filter((key) => !sources.some((source) => uses(source, key)));

  // app.config.ts reads these as properties, for the phones' permission questions.
  expect(unused.filter((key) => !key.startsWith('common:permissions.'))).toEqual([]);
});
