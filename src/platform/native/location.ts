import { Accuracy, getCurrentPositionAsync, getForegroundPermissionsAsync } from 'expo-location';

import type { DeviceLocation } from '../location';

/** expo-location has no timeout of its own, and indoors a position may never arrive. */
const POSITION_TIMEOUT_MS = 15_000;

export function createDeviceLocation(): DeviceLocation {
  return {
    isPermitted: async () => (await getForegroundPermissionsAsync()).granted,
    getPosition: () =>
      new Promise(resolve => {
        const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
        void getCurrentPositionAsync({ accuracy: Accuracy.Balanced })
          .then(({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }))
          .catch(() => resolve(null))
          .finally(() => clearTimeout(timer));
      }),
  };
}
