import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { registerRootComponent } from 'expo';

import { App } from '../../src/App';
import { createDevStoreAndAds } from '../app/createDevStoreAndAds';
import { signInAsTestMember } from '../app/signInAsTestMember';
import { TestLogins } from '../app/TestLogins';
import { createBrowserPlatform } from './adapters';

// Browser tests set these two items: the address of their own server, and a member to sign in once.
const testApiUrl = sessionStorage.getItem('test.apiUrl');
const TEST_LOGIN_KEY = 'test.login';

const config = {
  apiUrl:
    testApiUrl ?? `http://${location.hostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT ?? 4000}`,
};
const platform = { ...createBrowserPlatform(), ...createDevStoreAndAds() };
const direction = platform.layoutDirection.isRtl ? 'rtl' : 'ltr';
document.documentElement.dir = direction;
document.body.style.backgroundColor = '#1a1b1c';

const styles = StyleSheet.create({
  phone: { flex: 1, width: '100%', maxWidth: 430, marginHorizontal: 'auto', overflow: 'hidden' },
});

function AutomaticLogin(): null {
  useEffect(() => {
    const login = sessionStorage.getItem(TEST_LOGIN_KEY);
    sessionStorage.removeItem(TEST_LOGIN_KEY);
    if (login) void signInAsTestMember(JSON.parse(login));
  }, []);
  return null;
}

function PreviewApp(): ReactElement {
  return (
    // `dir` is react-native-web's own prop, which React Native's types lack.
    <View {...{ dir: direction }} style={styles.phone}>
      <App platform={platform} config={config}>
        {testApiUrl ? <AutomaticLogin /> : <TestLogins />}
      </App>
    </View>
  );
}

registerRootComponent(PreviewApp);
