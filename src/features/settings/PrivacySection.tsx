import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import EarOff from 'lucide-react-native/icons/ear-off';
import Eye from 'lucide-react-native/icons/eye';
import MessageCircle from 'lucide-react-native/icons/message-circle';

import { dmPolicySchema, profileVisibilitySchema, type SettingsChanges } from '@diwan/contract';

import { updateAccountSettings } from '../../api';
import { LinkRow, Section, showErrorToast, SwitchRow } from '../../components';
import { useTranslation } from '../../locale';
import { useAccount } from '../../store';
import { ChoiceRow } from './ChoiceRow';

/** Not `useAsyncAction`, which would drop a second change while the first is on a slow network. */
function saveSettings(changes: SettingsChanges): void {
  updateAccountSettings(changes).catch(showErrorToast);
}

export function PrivacySection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  return (
    <Section title={t('settings.privacy')}>
      <ChoiceRow
        icon={MessageCircle}
        label={t('settings.dmPolicy.title')}
        options={dmPolicySchema.options.map(value => ({
          value,
          label: t(`settings.dmPolicy.${value}`),
          description: t(`settings.dmPolicy.${value}Hint`),
        }))}
        value={account.dmPolicy}
        onChange={dmPolicy => saveSettings({ dmPolicy })}
      />
      <ChoiceRow
        icon={Eye}
        label={t('settings.visibility.title')}
        options={profileVisibilitySchema.options.map(value => ({
          value,
          label: t(`settings.visibility.${value}`),
          description: t(`settings.visibility.${value}Hint`),
        }))}
        value={account.profileVisibility}
        onChange={profileVisibility => saveSettings({ profileVisibility })}
      />
      <SwitchRow
        icon={EarOff}
        label={t('settings.hiddenListening')}
        description={t('settings.hiddenListeningHint')}
        isOn={account.isListeningHidden}
        onChange={isListeningHidden => saveSettings({ isListeningHidden })}
      />
      <LinkRow
        icon={Ban}
        label={t('people.blocked.title')}
        onPress={() => navigation.navigate('BlockedPeople')}
      />
    </Section>
  );
}
