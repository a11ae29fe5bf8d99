import {LANGUAGES} from '../domain/language';
import {createI18n} from './createI18n';

function flattenEntries(value, path = []) {
  return typeof value === 'string'
    ? [[path.join('.'), value]]
    : Object.entries(value).flatMap(([key, child]) => flattenEntries(child, [...path, key]));
}

function listEntries(language) {
  return flattenEntries(createI18n(language).getResourceBundle(language, 'translation'));
}

function listKeys(language) {
  return listEntries(language)
    .map(([key]) => key)
    .sort();
}

function getPlaceholdersByKey(language) {
  return Object.fromEntries(
    listEntries(language).map(([key, text]) => [key, new Set(text.match(/{{.*?}}/g))]),
  );
}

test('has the same keys in Danish and English', () => {
  expect(listKeys('da')).toEqual(listKeys('en'));
});

test('has the same placeholders in Danish and English', () => {
  expect(getPlaceholdersByKey('da')).toEqual(getPlaceholdersByKey('en'));
});

test.each(LANGUAGES)('has no empty string in %s', language => {
  expect(listEntries(language).filter(([, text]) => text.trim() === '')).toEqual([]);
});

test.each([
  ['en', 1, '1 change'],
  ['en', 1200, '1,200 changes'],
  ['da', 1, '1 ændring'],
  ['da', 1200, '1.200 ændringer'],
])('follows the plural and number rules of %s for %d', (language, count, expectedText) => {
  expect(createI18n(language).t('markdown.rewrite.changes', {count})).toBe(expectedText);
});

test('inserts a value verbatim', () => {
  const name = '<b>A & B</b> $t(common.back) $& {{name}}';

  expect(createI18n('en').t('settings.models.active', {name})).toBe(`${name} is active`);
});
