import i18next from 'i18next';

import type { Language } from '@diwan/contract';

const ARABIC_INDIC_ZERO = 0x660;

export function getLanguage(): Language {
  return i18next.language as Language;
}

/** Sorani shows Arabic-Indic digits. The other languages show Latin ones. */
export function localizeDigits(text: string): string {
  if (getLanguage() !== 'ckb') return text;
  return text.replace(/\d/g, digit => String.fromCharCode(ARABIC_INDIC_ZERO + Number(digit)));
}

// Runtimes lack number data for Kurdish, so each language uses one with the same separators.
const commaGrouping = new Intl.NumberFormat('en');
const periodGrouping = new Intl.NumberFormat('de');

export function formatNumber(value: number): string {
  const language = getLanguage();
  const text = (['ku', 'de', 'tr'].includes(language) ? periodGrouping : commaGrouping).format(
    value,
  );
  return language === 'ckb' ? localizeDigits(text.replace(/,/g, '٬').replace('.', '٫')) : text;
}
