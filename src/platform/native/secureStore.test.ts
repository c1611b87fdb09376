import { Platform } from 'react-native';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { createSecureStore } from './secureStore';

const mockItems = new Map();
jest.mock('expo-secure-store', () => ({
  getItemAsync: async key => mockItems.get(key) ?? null,
  setItemAsync: async (key, value) => void mockItems.set(key, value),
  deleteItemAsync: async key => void mockItems.delete(key),
}));

/** Android removes the secure items with the app, and iOS keeps them. */
async function uninstallApp() {
  await AsyncStorage.clear();
  if (Platform.OS === 'android') mockItems.clear();
}

beforeEach(async () => {
  mockItems.clear();
  await AsyncStorage.clear();
});

test('an item survives a restart', async () => {
  await createSecureStore().setItem('session', 'token');

  expect(await createSecureStore().getItem('session')).toBe('token');
});

test('a reinstall removes every item, also those written at the same time', async () => {
  const store = createSecureStore();
  await Promise.all([store.setItem('session', 'token'), store.setItem('keyring', 'keys')]);
  await uninstallApp();

  await createSecureStore().getItem('session');

  expect([...mockItems]).toEqual([]);
});

test('a deleted item leaves no trace of its key', async () => {
  const store = createSecureStore();
  await store.setItem('keyring.user-1', 'keys');

  await store.deleteItem('keyring.user-1');

  expect(JSON.stringify([...mockItems])).not.toContain('user-1');
});

test('a failed read of the install marker deletes nothing', async () => {
  await createSecureStore().setItem('keyring', 'keys');
  if (Platform.OS === 'ios')
    AsyncStorage.getItem.mockRejectedValueOnce(new Error('Storage is locked'));

  await Promise.allSettled([createSecureStore().getItem('keyring')]);

  expect(await createSecureStore().getItem('keyring')).toBe('keys');
});
