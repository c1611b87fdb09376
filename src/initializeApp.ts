import { loadAsync as loadFonts } from 'expo-font';

import { configureApi, switchQueryCache } from './api';
import { initializeI18n } from './locale';
import { setPlatform, type Platform } from './platform';
import {
  applyLayoutDirection,
  getPreferredLanguage,
  getSession,
  loadSession,
  usePreferencesStore,
} from './store';
import { FONT_ASSETS } from './theme';

export interface AppConfig {
  apiUrl: string;
}

/** Reads only the device, so the app starts offline with its cached data. */
export async function initializeApp(platform: Platform, config: AppConfig): Promise<void> {
  setPlatform(platform);
  configureApi(config.apiUrl);
  await usePreferencesStore.persist.rehydrate();

  const language = getPreferredLanguage();
  await initializeI18n(language);
  await applyLayoutDirection(language);
  await Promise.all([loadFonts(FONT_ASSETS), loadSession(), platform.sodium.ready]);
  await switchQueryCache(getSession()?.account.id ?? null);
}
