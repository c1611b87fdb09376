import type { ReactElement } from 'react';

import BookOpen from 'lucide-react-native/icons/book-open';
import EarOff from 'lucide-react-native/icons/ear-off';
import Gauge from 'lucide-react-native/icons/gauge';
import Languages from 'lucide-react-native/icons/languages';
import LogOut from 'lucide-react-native/icons/log-out';
import Palette from 'lucide-react-native/icons/palette';

import { signOut, updateAccountSettings } from '../../api';
import {
  LinkRow,
  ListRow,
  Screen,
  Section,
  SwitchRow,
  useAsyncAction,
  useConfirm,
} from '../../components';
import { getLanguage, LANGUAGE_NAMES, useTranslation } from '../../locale';
import type { ScreenProps } from '../../navigation/AppFeature';
import { updatePreferences, useAccount, usePreferencesStore } from '../../store';
import { THEME_KEYS } from './themeNames';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const confirm = useConfirm();
  const { themeIndex, isDataSaverOn } = usePreferencesStore();
  const [saveSettings] = useAsyncAction(updateAccountSettings);
  const [confirmSignOut] = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: t('settings.signOutTitle'),
      message: t('settings.signOutMessage'),
      confirmLabel: t('settings.signOut'),
      isDestructive: true,
    });
    if (isConfirmed) await signOut();
  });

  return (
    <Screen title={t('settings.title')} isScrollable>
      <Section title={t('settings.appearance')}>
        <LinkRow
          icon={Palette}
          label={t('settings.theme')}
          value={t(`settings.themes.${THEME_KEYS[themeIndex] ?? 'newroz'}`)}
          onPress={() => navigation.navigate('ThemeSettings')}
        />
        <LinkRow
          icon={Languages}
          label={t('settings.language')}
          value={LANGUAGE_NAMES[getLanguage()]}
          onPress={() => navigation.navigate('LanguageSettings')}
        />
      </Section>
      <Section title={t('common.tabs.RoomsTab')}>
        <SwitchRow
          icon={EarOff}
          label={t('settings.hiddenListening')}
          description={t('settings.hiddenListeningHint')}
          isOn={account.isListeningHidden}
          onChange={isListeningHidden => saveSettings({ isListeningHidden })}
        />
        <SwitchRow
          icon={Gauge}
          label={t('settings.dataSaver')}
          description={t('settings.dataSaverHint')}
          isOn={isDataSaverOn}
          onChange={isOn => updatePreferences({ isDataSaverOn: isOn })}
        />
      </Section>
      <Section>
        <LinkRow
          icon={BookOpen}
          label={t('settings.rules.title')}
          onPress={() => navigation.navigate('CommunityRules')}
        />
        <ListRow
          icon={LogOut}
          label={t('settings.signOut')}
          isDestructive
          onPress={confirmSignOut}
        />
      </Section>
    </Screen>
  );
}
