import { getLocales } from 'expo-localization';
import i18next from 'i18next';

import type { Language } from '@diwan/contract';

import { isRtlLanguage, resolveLanguage } from '../locale';
import { getPlatform } from '../platform';
import { updatePreferences, usePreferencesStore } from './preferencesStore';

export function getPreferredLanguage(): Language {
  return (
    usePreferencesStore.getState().language ??
    resolveLanguage(getLocales().map(locale => locale.languageTag))
  );
}

export function requiresReload(language: Language): boolean {
  return isRtlLanguage(language) !== getPlatform().layoutDirection.isRtl;
}

/** Reloads the app when its layout direction does not fit `language`, once per direction. */
export async function applyLayoutDirection(language: Language): Promise<void> {
  const direction = isRtlLanguage(language) ? 'rtl' : 'ltr';
  if (!requiresReload(language) || usePreferencesStore.getState().requestedDirection === direction)
    return;

  await updatePreferences({ requestedDirection: direction });
  await getPlatform().layoutDirection.reloadWithDirection(direction === 'rtl');
}

export async function changeLanguage(language: Language): Promise<void> {
  await updatePreferences({ language, requestedDirection: null });
  await i18next.changeLanguage(language);
  await applyLayoutDirection(language);
}
