import { convertDigitsToAscii } from './normalizeText';

/** Letters that Unicode does not decompose, and that keyboards substitute for each other. */
const LETTER_VARIANTS: Record<string, string> = {
  ı: 'i',
  ß: 'ss',
  ك: 'ک',
  ي: 'ی',
  ى: 'ی',
  ێ: 'ی',
  ە: 'ه',
  ة: 'ه',
  ھ: 'ه',
  ڕ: 'ر',
  ڵ: 'ل',
  ۆ: 'و',
  ڤ: 'ف',
  ٱ: 'ا',
};

const TATWEEL = /\u0640/g;

/**
 * Folds case, diacritics and spelling variants, and keeps only letters and digits. A query matches
 * when its non-empty key is a substring of the name's key. A key holds no LIKE wildcard.
 */
export function buildSearchKey(text: string): string {
  const letters = convertDigitsToAscii(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(TATWEEL, '')
    .replace(/[^\p{L}\p{N}]|\p{Default_Ignorable_Code_Point}/gu, '');
  return Array.from(letters, letter => LETTER_VARIANTS[letter] ?? letter).join('');
}
