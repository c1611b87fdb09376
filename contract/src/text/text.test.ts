import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  buildSearchKey,
  normalizeDisplayName,
  normalizeEmail,
  normalizeHandle,
  normalizeParagraphs,
  normalizeSignInCode,
  suggestHandle,
} from '.';
import cases from '../../../test/fixtures/textInputCases.json';

const PROPERTY_OPTIONS = { seed: 21_03, numRuns: 2000 };
const anyText = fc.string({ unit: 'binary' });

describe.each([
  ['signInCode', normalizeSignInCode],
  ['email', normalizeEmail],
  ['handle', normalizeHandle],
  ['displayName', normalizeDisplayName],
])('%s', (field, normalize) => {
  test.each(cases.filter(testCase => testCase.field === field))('$note', ({ input, expected }) => {
    expect(normalize(input)).toBe(expected);
  });
});

describe('search', () => {
  test.each(cases.filter(testCase => testCase.field === 'search'))(
    '$note',
    ({ input, expected }) => {
      const queryKey = buildSearchKey(input.query);

      expect(queryKey !== '' && buildSearchKey(input.storedName).includes(queryKey)).toBe(expected);
    },
  );

  test('a key never holds a LIKE wildcard', () => {
    fc.assert(
      fc.property(anyText, text => !/[%_\\]/.test(buildSearchKey(text))),
      PROPERTY_OPTIONS,
    );
  });
});

test('a sign-in code typed in any supported digit set gives the ASCII code', () => {
  const digits = fc.array(fc.integer({ min: 0, max: 9 }), { minLength: 6, maxLength: 6 });
  const zeroCodePoint = fc.constantFrom(0x30, 0x660, 0x6f0, 0xff10);

  fc.assert(
    fc.property(digits, zeroCodePoint, (values, zero) => {
      const typedCode = values.map(value => String.fromCodePoint(zero + value)).join('');
      expect(normalizeSignInCode(typedCode)).toBe(values.join(''));
    }),
    PROPERTY_OPTIONS,
  );
});

test('normalizing text twice changes nothing', () => {
  fc.assert(
    fc.property(anyText, text => {
      const normalizedText = normalizeParagraphs(text);
      expect(normalizeParagraphs(normalizedText)).toBe(normalizedText);
    }),
    PROPERTY_OPTIONS,
  );
});

test('removes the characters that PostgreSQL cannot store', () => {
  expect(normalizeParagraphs('si\u0000l\ud800av')).toBe('silav');
});

test.each([
  ['Şêrîn Aydın', 'serin_aydin'],
  ['ئازاد', null],
])('suggests a handle for %s', (name, expected) => {
  expect(suggestHandle(name)).toBe(expected);
});
