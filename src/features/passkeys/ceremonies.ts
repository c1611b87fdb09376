import { modelName } from 'expo-device';
import i18next from 'i18next';

import { passkeyRoutes } from '@diwan/contract';

import { callApi, startSession, updateCachedQueries } from '../../api';
import { showToast } from '../../components';
import { getPlatform } from '../../platform';

const DEVICE_NAME = modelName ?? '';

/** Does nothing when the member cancels the system's dialog. */
export async function registerPasskey(): Promise<void> {
  const credential = await getPlatform().passkeys.create(
    await callApi(passkeyRoutes.startRegistration),
  );
  if (!credential) return;

  const passkey = await callApi(passkeyRoutes.finishRegistration, {
    body: { credential, deviceName: DEVICE_NAME },
  });
  updateCachedQueries(passkeyRoutes.list, passkeys => [passkey, ...passkeys]);
  showToast(i18next.t('passkeys.created'));
}

/** Does nothing when the member cancels the system's dialog. */
export async function signInWithPasskey(): Promise<void> {
  const credential = await getPlatform().passkeys.get(await callApi(passkeyRoutes.startSignIn));
  if (!credential) return;

  await startSession(
    await callApi(passkeyRoutes.finishSignIn, { body: { credential, deviceName: DEVICE_NAME } }),
  );
}
