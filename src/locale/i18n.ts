// Hermes has no Intl.PluralRules.
import '@formatjs/intl-pluralrules/polyfill-force';
import '@formatjs/intl-pluralrules/locale-data/ar';
import '@formatjs/intl-pluralrules/locale-data/ckb';
import '@formatjs/intl-pluralrules/locale-data/de';
import '@formatjs/intl-pluralrules/locale-data/en';
import '@formatjs/intl-pluralrules/locale-data/ku';
import '@formatjs/intl-pluralrules/locale-data/tr';

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Language } from '@diwan/contract';

import ar from './ar';
import ckb from './ckb';
import de from './de';
import en from './en';
import { formatNumber, getLanguage, localizeDigits } from './formatNumber';
import ku from './ku';
import { isRtlLanguage } from './languages';
import { containsRtlLetter, isolateText } from './textDirection';
import tr from './tr';

export const TRANSLATIONS = { ku, ckb, ar, en, de, tr };

/** Localizes an integer's digits, and isolates any other value where directions can mix. */
function prepareInterpolatedValue(value: string): string {
  if (/^\d+$/.test(value)) return localizeDigits(value);
  return isRtlLanguage(getLanguage()) || containsRtlLetter(value) ? isolateText(value) : value;
}

export async function initializeI18n(language: Language): Promise<void> {
  const resources = Object.fromEntries(
    Object.entries(TRANSLATIONS).map(([name, translation]) => [name, { translation }]),
  );
  await i18next.use(initReactI18next).init({
    resources,
    lng: language,
    fallbackLng: 'en',
    interpolation: { escape: prepareInterpolatedValue },
  });
  i18next.services.formatter?.add('number', formatNumber);
}
