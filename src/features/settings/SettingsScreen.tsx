import type { ReactElement } from 'react';

import BookOpen from 'lucide-react-native/icons/book-open';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Gauge from 'lucide-react-native/icons/gauge';
import KeyRound from 'lucide-react-native/icons/key-round';
import Languages from 'lucide-react-native/icons/languages';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Palette from 'lucide-react-native/icons/palette';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Trash from 'lucide-react-native/icons/trash-2';

import { LinkRow, Screen, Section, SwitchRow, Text, useSheet } from '../../components';
import { getLanguage, LANGUAGE_NAMES, useTranslation } from '../../locale';
import type { ScreenProps } from '../../navigation/AppFeature';
import { updatePreferences, useAccount, useOwnProfile, usePreferencesStore } from '../../store';
import { SuspensionSheet } from '../safety';
import { PrivacySection } from './PrivacySection';
import { SignOutRow } from './SignOutRow';
import { THEME_KEYS } from './themeNames';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { email } = useAccount();
  const { status } = useOwnProfile();
  const { themeIndex, isDataSaverOn } = usePreferencesStore();
  const suspensionSheet = useSheet();

  return (
    <Screen title={t('settings.title')} isScrollable>
      {status === 'suspended' && (
        <Section>
          <LinkRow
            icon={CirclePause}
            label={t('safety.suspension.title')}
            isDestructive
            onPress={() => suspensionSheet.open()}
          />
        </Section>
      )}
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
        <SwitchRow
          icon={Gauge}
          label={t('settings.dataSaver')}
          description={t('settings.dataSaverHint')}
          isOn={isDataSaverOn}
          onChange={isOn => updatePreferences({ isDataSaverOn: isOn })}
        />
      </Section>
      <PrivacySection />
      <Section title={t('settings.security')}>
        <LinkRow
          icon={MonitorSmartphone}
          label={t('settings.devices.title')}
          onPress={() => navigation.navigate('Devices')}
        />
        <LinkRow
          icon={KeyRound}
          label={t('passkeys.title')}
          onPress={() => navigation.navigate('Passkeys')}
        />
        <LinkRow
          icon={CloudUpload}
          label={t('settings.backup')}
          onPress={() => navigation.navigate('Backup')}
        />
      </Section>
      <Section title={t('common.appName')}>
        <LinkRow
          icon={ShoppingBag}
          label={t('shop.title')}
          onPress={() => navigation.navigate('Shop')}
        />
        <LinkRow
          icon={BookOpen}
          label={t('settings.rules.title')}
          onPress={() => navigation.navigate('CommunityRules')}
        />
        <LinkRow
          icon={ShieldCheck}
          label={t('settings.privacyNotice.title')}
          onPress={() => navigation.navigate('CommunityRules', { page: 'privacyNotice' })}
        />
      </Section>
      <Section>
        <SignOutRow />
        <LinkRow
          icon={Trash}
          label={t('settings.deletion.title')}
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Section>
      <Text variant="caption" color="textMuted" align="center">
        {t('settings.signedInAs', { email })}
      </Text>
      <SuspensionSheet {...suspensionSheet.props} />
    </Screen>
  );
}
