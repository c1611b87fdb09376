import type { ReactElement } from 'react';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { App } from '../../src/App';
import { createNativePlatform } from '../../src/platform/native';
import { createDevStoreAndAds } from '../app/createDevStoreAndAds';
import { TestLogins } from '../app/TestLogins';

// The API runs on the computer that serves this bundle.
const host = Constants.expoConfig?.hostUri?.split(':')[0];
const config = { apiUrl: `http://${host}:${process.env.EXPO_PUBLIC_DEV_API_PORT ?? 4000}` };
const platform = { ...createNativePlatform(), ...createDevStoreAndAds() };

function PhoneApp(): ReactElement {
  return (
    <App platform={platform} config={config}>
      <TestLogins />
    </App>
  );
}

registerRootComponent(PhoneApp);
