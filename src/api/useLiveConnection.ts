import { useEffect } from 'react';
import { AppState } from 'react-native';

import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import { authEvents, userEvents } from '@diwan/contract';

import { saveAccount, saveSession } from '../store';
import { clearAccountFromDevice, refreshAccount } from './account';
import { refetchAllQueries } from './queryCache';
import {
  connectSocket,
  disconnectSocket,
  isSocketConnected,
  restartSocket,
  subscribeToConnect,
  useSocketEvent,
} from './socketClient';

/** Calls `listener` when the device loses, gains or switches its network. Returns the unsubscribe function. */
function subscribeToNetworkChange(listener: () => void): () => void {
  const describeNetwork = ({ type, isConnected }: NetworkState): string => `${type}/${isConnected}`;
  let network: string | undefined;
  void getNetworkStateAsync().then(state => (network ??= describeNetwork(state)));

  // Android also reports changes of signal strength, which leave connections intact.
  const subscription = addNetworkStateListener(state => {
    const previousNetwork = network;
    network = describeNetwork(state);
    if (previousNetwork !== undefined && previousNetwork !== network) listener();
  });
  return () => subscription.remove();
}

/** Keeps the socket open and the cached data current while the member is signed in. */
export function useLiveConnection(userId: string): void {
  // Each takes effect in memory first. The write to the secure store fails while the phone is locked.
  useSocketEvent(userEvents.accountUpdated, account => saveAccount(account).catch(() => undefined));
  useSocketEvent(authEvents.sessionRevoked, ({ reason }) => {
    const endSession =
      reason === 'accountDeleted' ? clearAccountFromDevice(userId) : saveSession(null);
    endSession.catch(() => undefined);
  });

  useEffect(() => {
    const unsubscribeFromConnect = subscribeToConnect(isAfterFailure => {
      // The next connection repeats a refresh that fails.
      refreshAccount().catch(() => undefined);
      if (isAfterFailure) void refetchAllQueries();
    });
    const unsubscribeFromNetwork = subscribeToNetworkChange(restartSocket);
    const appStateSubscription = AppState.addEventListener('change', state => {
      if (state === 'active' && !isSocketConnected()) restartSocket();
    });
    connectSocket();

    return () => {
      unsubscribeFromConnect();
      unsubscribeFromNetwork();
      appStateSubscription.remove();
      disconnectSocket();
    };
  }, [userId]);
}
