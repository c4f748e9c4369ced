import { readdirSync, readFileSync } from 'node:fs';
import { createI18n } from './createI18n';
import { GERMAN_TEXTS } from './locales/de';
import { ENGLISH_TEXTS } from './locales/en';

function flattenTexts(
  texts: object,
  prefix = '',
): [key: string, text: string][] {
  return Object.entries(texts).flatMap(
    ([key, value]: [string, string | object]) =>
      typeof value === 'string'
        ? [[prefix + key, value]]
        : flattenTexts(value, `${prefix}${key}.`),
  );
}

function listKeys(texts: object): string[] {
  return flattenTexts(texts)
    .map(([key]) => key)
    .sort();
}

/** Ignores `count` in a singular, which a language may write as a word. */
function listPlaceholders(texts: object): string[] {
  return flattenTexts(texts)
    .flatMap(([key, text]) =>
      [...new Set(text.match(/{{.+?}}/g))].map(
        placeholder => `${key} ${placeholder}`,
      ),
    )
    .filter(entry => !entry.endsWith('_one {{count}}'))
    .sort();
}

/** One pattern per key-like literal in the source. `${...}` matches one part of a key. */
function listKeyPatterns(): RegExp[] {
  const source = readdirSync('src', { recursive: true, encoding: 'utf8' })
    .filter(path => /(?<!\.test)\.tsx?$/.test(path))
    .map(path =>
      readFileSync(`src/${path}`, 'utf8').replace(/\$\{[^`}]*\}/g, '*'),
    )
    .join('\n');
  const literals = new Set(source.match(/(?<=['`](\w+:)?)[\w.*]+(?=['`])/g));
  return [...literals]
    .filter(literal => /[a-z]/.test(literal))
    .map(
      literal =>
        new RegExp(
          `^${literal.replaceAll('.', '\\.').replaceAll('*', '\\w+')}$`,
        ),
    );
}

it('has the same keys in German and English', () => {
  expect(listKeys(GERMAN_TEXTS)).toEqual(listKeys(ENGLISH_TEXTS));
});

it('has the same placeholders in German and English', () => {
  expect(listPlaceholders(GERMAN_TEXTS)).toEqual(
    listPlaceholders(ENGLISH_TEXTS),
  );
});

it('has a singular and a plural of each counted text', () => {
  const listStems = (suffix: RegExp) =>
    listKeys(GERMAN_TEXTS)
      .filter(key => suffix.test(key))
      .map(key => key.replace(suffix, ''));

  expect(listStems(/_one$/)).toEqual(listStems(/_other$/));
});

it('has no empty text', () => {
  const texts = flattenTexts({ de: GERMAN_TEXTS, en: ENGLISH_TEXTS });

  expect(texts.filter(([, text]) => text.trim() === '')).toEqual([]);
});

it('inserts a value without HTML escaping', () => {
  const text = createI18n('de').t('unknownKey', '{{name}}', { name: 'R&V' });

  expect(text).toBe('R&V');
});

it('has no key that the source does not mention', () => {
  const patterns = listKeyPatterns();

  const unusedKeys = listKeys(ENGLISH_TEXTS).filter(qualifiedKey => {
    const key = qualifiedKey.replace(/^\w+\.|_(one|other)$/g, '');
    return !patterns.some(pattern => pattern.test(key));
  });

  expect(unusedKeys).toEqual([]);
});
