import { useEffect, useEffectEvent } from 'react';

import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';

import { passkeyRoutes } from '@diwan/contract';

import { callApi } from '../../api';
import { showErrorToast, useConfirm } from '../../components';
import { useTranslation } from '../../locale';
import { getPlatform } from '../../platform';
import { useOwnProfile } from '../../store';
import { registerPasskey } from './ceremonies';

let pendingOfferUserId: string | null = null;

/** Call before `startSession` of an email sign-in. The offer appears once the member has a profile. */
export function schedulePasskeyOffer(userId: string): void {
  pendingOfferUserId = userId;
}

async function isFirstPasskeyPossible(): Promise<boolean> {
  if (!(await getPlatform().passkeys.isAvailable())) return false;
  return callApi(passkeyRoutes.list).then(
    passkeys => passkeys.length === 0,
    () => false,
  );
}

export function PasskeyOffer(): null {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { id: userId, status } = useOwnProfile();

  const showOffer = useEffectEvent(async () => {
    if (status !== 'active' || !(await isFirstPasskeyPossible())) return;
    const isConfirmed = await confirm({
      icon: Fingerprint,
      title: t('passkeys.offerTitle'),
      message: t('passkeys.intro'),
      confirmLabel: t('passkeys.create'),
      cancelLabel: t('common.notNow'),
    });
    if (isConfirmed) await registerPasskey();
  });

  useEffect(() => {
    if (pendingOfferUserId !== userId) return;
    pendingOfferUserId = null;
    showOffer().catch(showErrorToast);
  }, [userId]);
  return null;
}
