const BIDI_CONTROLS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/gu;
// PostgreSQL rejects NUL, and a lone surrogate has no UTF-8 encoding.
const UNSTORABLE_CHARACTERS = /(?![\n\t])[\p{Cc}\p{Cs}]/gu;
const INVISIBLE_CHARACTERS = /[\p{Default_Ignorable_Code_Point}\p{White_Space}\u2800]/gu;
const VISIBLE_CHARACTER = /[\p{L}\p{N}\p{P}\p{S}]/u;
const ARABIC_SCRIPT_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '');
}

/** Maps Arabic-Indic, Persian and full-width digits to ASCII. Applies NFKC to the rest of `text`. */
export function convertDigitsToAscii(text: string): string {
  // Both Arabic-script ranges start at a multiple of 16.
  return text
    .normalize('NFKC')
    .replace(ARABIC_SCRIPT_DIGITS, digit => String(digit.charCodeAt(0) % 16));
}

/**
 * Cleans multi-line user text. Joiners stay, because they shape Arabic script and emoji.
 * Text without a visible character becomes empty.
 */
export function normalizeParagraphs(input: string): string {
  const text = input
    .replace(/\r\n?/g, '\n')
    .replace(BIDI_CONTROLS, '')
    .replace(UNSTORABLE_CHARACTERS, '')
    .normalize('NFC')
    .replace(/\n\s*\n/g, '\n\n')
    .trim();
  return VISIBLE_CHARACTER.test(removeInvisibleCharacters(text)) ? text : '';
}

export function normalizeLine(input: string): string {
  return normalizeParagraphs(input).replace(/\s+/g, ' ');
}
