import { useEffect } from 'react';

import type { Language } from '@diwan/contract';

import { updateAccountSettings, useIsConnected } from '../../api';
import { useTranslation } from '../../locale';
import { getSession, usePreferencesStore } from '../../store';

/** Copies the device's language and theme to the account, so that a new device starts with the theme. */
export function PreferenceSync(): null {
  const language = useTranslation().i18n.language as Language;
  const theme = usePreferencesStore(preferences => preferences.themeIndex);
  const isConnected = useIsConnected();

  useEffect(() => {
    const profile = getSession()?.account.profile;
    if (!isConnected || (profile?.language === language && profile.theme === theme)) return;
    // The next connection repeats a request that fails.
    updateAccountSettings({ language, theme }).catch(() => undefined);
  }, [isConnected, language, theme]);
  return null;
}
