import { LANGUAGES, type Language } from '@diwan/contract';

/** Each name is in its own language, so that a member finds theirs from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  ku: 'Kurmancî',
  ckb: 'سۆرانی',
  ar: 'العربية',
  en: 'English',
  de: 'Deutsch',
  tr: 'Türkçe',
};

export function isRtlLanguage(language: Language): boolean {
  return language === 'ckb' || language === 'ar';
}

function matchLanguageTag(tag: string): Language | undefined {
  const [code, ...subtags] = tag.toLowerCase().split(/[-_]/);
  if (code === 'kmr') return 'ku';
  if (
    code === 'ku' &&
    !subtags.includes('latn') &&
    subtags.some(subtag => ['arab', 'iq', 'ir'].includes(subtag))
  )
    return 'ckb';
  return LANGUAGES.find(language => language === code);
}

/** The first of the device's language tags that the app has, else English. */
export function resolveLanguage(deviceTags: string[]): Language {
  return deviceTags.map(matchLanguageTag).find(Boolean) ?? 'en';
}
