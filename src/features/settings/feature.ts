import type { AppFeature } from '../../navigation/AppFeature';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { DevicesScreen } from './DevicesScreen';
import { LanguageScreen } from './LanguageScreen';
import { PreferenceSync } from './PreferenceSync';
import { SettingsScreen } from './SettingsScreen';
import { ThemeScreen } from './ThemeScreen';

export const settingsFeature: AppFeature = {
  Runtime: PreferenceSync,
  screens: {
    Settings: { component: SettingsScreen, path: 'settings' },
    ThemeSettings: { component: ThemeScreen },
    LanguageSettings: { component: LanguageScreen },
    Devices: { component: DevicesScreen },
    DeleteAccount: { component: DeleteAccountScreen },
  },
};
