import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';

import { useTranslation } from '../../locale';
import { useOwnProfile } from '../../store';
import { useHasCurrentBackup } from './backups';
import { defineAccountValue } from './localValue';
import { PromptCard } from './PromptCard';

/** The key for which the member chose "Not now". A new key asks again. */
const dismissedKeyId = defineAccountValue<string | null>('backupPromptDismissal.v1', null);

/** Renders nothing while every key is backed up. */
export function BackupPrompt(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: userId, publicKey } = useOwnProfile();
  const hasCurrentBackup = useHasCurrentBackup();
  const keyId = dismissedKeyId.useValue();
  if (hasCurrentBackup !== false || keyId === undefined || keyId === publicKey) return null;

  return (
    <PromptCard
      icon={CloudUpload}
      title={t('keys.prompt.title')}
      message={t('keys.prompt.message')}
      primaryAction={{
        label: t('keys.create.action'),
        onPress: () => navigation.navigate('Backup'),
      }}
      secondaryAction={{
        label: t('common.notNow'),
        onPress: () => dismissedKeyId.update(userId, () => publicKey),
      }}
    />
  );
}
