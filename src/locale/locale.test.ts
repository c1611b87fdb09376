import i18next from 'i18next';

import { ERROR_STATUSES, LANGUAGES } from '@diwan/contract';

import { formatDate, formatNumber, getTextDirection, initializeI18n, resolveLanguage } from '.';
import { TRANSLATIONS } from './i18n';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenEntries(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenEntries(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(text) {
  // A plural form may spell its count out.
  return [...text.matchAll(/{{(\w+)/g)]
    .map(match => match[1])
    .filter(name => name !== 'count')
    .sort();
}

const englishTexts = new Map(flattenEntries(TRANSLATIONS.en));

describe.each(LANGUAGES)('%s', language => {
  const entries = flattenEntries(TRANSLATIONS[language]);

  test('has every key and plural form', () => {
    const categories = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
    const expectedKeys = [...englishTexts.keys()].flatMap(key =>
      PLURAL_SUFFIX.test(key)
        ? categories.map(category => key.replace(PLURAL_SUFFIX, `_${category}`))
        : [key],
    );

    expect(new Set(entries.map(([key]) => key))).toEqual(new Set(expectedKeys));
  });

  test('uses the placeholders of the English text', () => {
    const mismatches = entries.filter(
      ([key, text]) =>
        String(listPlaceholders(text)) !==
        String(listPlaceholders(englishTexts.get(key.replace(PLURAL_SUFFIX, '_other')) ?? '')),
    );

    expect(mismatches).toEqual([]);
  });
});

test('Sorani uses no Arabic kaf or yeh', () => {
  expect(
    flattenEntries(TRANSLATIONS.ckb).filter(([, text]) => /[\u0643\u064a]/.test(text)),
  ).toEqual([]);
});

test('every error code has a message', () => {
  const keys = [...englishTexts.keys()];

  expect(
    Object.keys(ERROR_STATUSES).filter(code => !keys.some(key => key.endsWith(`.errors.${code}`))),
  ).toEqual([]);
});

test.each([
  [['kmr-TR'], 'ku'],
  [['ku-Arab'], 'ckb'],
  [['ku-IQ'], 'ckb'],
  [['ku-Latn-IQ'], 'ku'],
  [['fa-IR', 'de-AT'], 'de'],
  [['sv-SE'], 'en'],
])('the device languages %j select %s', (tags, expected) => {
  expect(resolveLanguage(tags)).toBe(expected);
});

test.each([
  ['en', '1,204'],
  ['ku', '1.204'],
  ['ar', '1,204'],
  ['ckb', '١٬٢٠٤'],
])('formats a number in %s', async (language, expected) => {
  await initializeI18n(language);

  expect(formatNumber(1204)).toBe(expected);
});

test.each([
  ['ku', '21 Adar'],
  ['ckb', '٢١ ئازار'],
])('formats a date in %s', async (language, expected) => {
  await initializeI18n(language);

  expect(formatDate(new Date(2027, 2, 21), 'D MMMM')).toBe(expected);
});

test('an Arabic-script name does not set the direction of an English sentence', async () => {
  await initializeI18n('en');

  expect(
    getTextDirection(i18next.t('unknown', { defaultValue: '{{name}} arrived', name: 'ژیلا' })),
  ).toBe('ltr');
});
