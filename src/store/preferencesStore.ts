import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Language } from '@diwan/contract';

/** Settings of this device. They outlive a sign-out. */
interface Preferences {
  /** Null follows the device. */
  language: Language | null;
  themeIndex: number;
  isDataSaverOn: boolean;
  /** The direction of the last reload, so that a reload that has no effect is not repeated. */
  requestedDirection: 'ltr' | 'rtl' | null;
}

const DEFAULT_PREFERENCES: Preferences = {
  language: null,
  themeIndex: 0,
  isDataSaverOn: false,
  requestedDirection: null,
};

export const usePreferencesStore = create<Preferences>()(
  persist(() => DEFAULT_PREFERENCES, {
    name: 'preferences',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** Resolves once the change is in device storage. */
export async function updatePreferences(changes: Partial<Preferences>): Promise<void> {
  await usePreferencesStore.setState(changes);
}
