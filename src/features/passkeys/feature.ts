import type { AppFeature } from '../../navigation/AppFeature';
import { PasskeyOffer } from './PasskeyOffer';
import { PasskeysScreen } from './PasskeysScreen';

export const passkeysFeature: AppFeature = {
  Runtime: PasskeyOffer,
  screens: { Passkeys: { component: PasskeysScreen, path: 'settings/passkeys' } },
};
