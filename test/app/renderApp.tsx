import AsyncStorage from '@react-native-async-storage/async-storage';
import { useNavigation } from '@react-navigation/native';
import { act, render, screen, waitFor } from '@testing-library/react-native';

import { httpClient } from '../../src/api/httpClient';
import { App } from '../../src/App';
import { usePreferencesStore } from '../../src/store';
import { buildAccount } from './builders';
import { createFakePlatform } from './fakes';
import { handleRequest, resetFakeServer } from './fakeServer';

afterEach(async () => {
  resetFakeServer();
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
  await AsyncStorage.clear();
});

/** Renders the whole app on fake adapters. Mock its routes and commands first. Pass `account: null` to start signed out. */
export async function renderApp({
  account = buildAccount(),
  platform = createFakePlatform(),
} = {}) {
  httpClient.defaults.adapter = handleRequest;
  if (account)
    await platform.secureStore.setItem('session.v1', JSON.stringify({ token: 'token', account }));

  const onNavigation = jest.fn();
  function NavigationProbe() {
    onNavigation(useNavigation());
    return null;
  }
  render(
    <App platform={platform} config={{ apiUrl: 'https://diwan.example' }}>
      <NavigationProbe />
    </App>,
  );
  await waitFor(() => expect(onNavigation).toHaveBeenCalled());
  await screen.findAllByRole('heading');

  const [navigation] = onNavigation.mock.lastCall;
  return {
    account,
    platform,
    navigate: (name, params?) => act(async () => navigation.navigate(name, params)),
  };
}
