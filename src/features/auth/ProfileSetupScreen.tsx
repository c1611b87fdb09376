import type { ReactElement } from 'react';

import { userRoutes } from '@diwan/contract';

import { callApi, signOut } from '../../api';
import { playSuccessHaptic, useConfirm } from '../../components';
import { getLanguage, useTranslation } from '../../locale';
import { saveAccount, useAccount } from '../../store';
import { useTheme } from '../../theme';
import { getOrCreatePublicKey } from '../keys';
import { ProfileForm } from './ProfileForm';

export function ProfileSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const theme = useTheme();
  const confirm = useConfirm();

  async function leaveSetup(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('auth.leaveSetup.title'),
      message: t('auth.leaveSetup.message'),
      confirmLabel: t('settings.signOut'),
    });
    if (isConfirmed) await signOut();
  }

  return (
    <ProfileForm
      title={t('auth.setupTitle')}
      submitLabel={t('auth.finishSetup')}
      onBack={leaveSetup}
      onSubmit={async fields => {
        const publicKey = await getOrCreatePublicKey(account.id);
        const body = { ...fields, publicKey, language: getLanguage(), theme: theme.index };
        await saveAccount(await callApi(userRoutes.createProfile, { body }));
        playSuccessHaptic();
      }}
    />
  );
}
