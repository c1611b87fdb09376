import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';

import { useTranslation } from '../../locale';
import { PromptCard } from './PromptCard';
import { useStartFreshAction } from './useStartFreshAction';

/** The choice that a device without the account's current key offers. */
export function MissingKeyPrompt(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PromptCard
      icon={KeyRound}
      title={t('keys.missing.title')}
      message={t('keys.missing.message')}
      primaryAction={{
        label: t('keys.restore.action'),
        onPress: () => navigation.navigate('Backup'),
      }}
      secondaryAction={useStartFreshAction()}
    />
  );
}
