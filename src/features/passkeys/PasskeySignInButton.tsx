import type { ReactElement } from 'react';

import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';

import { Button, useAsyncAction } from '../../components';
import { useTranslation } from '../../locale';
import { signInWithPasskey } from './ceremonies';

export function PasskeySignInButton(): ReactElement {
  const { t } = useTranslation();
  const [signIn, isSigningIn] = useAsyncAction(signInWithPasskey);
  return (
    <Button
      tone="glass"
      icon={Fingerprint}
      label={t('passkeys.signIn')}
      isLoading={isSigningIn}
      onPress={signIn}
    />
  );
}
