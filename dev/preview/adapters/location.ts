import type { DeviceLocation } from '../../../src/platform/location';

export function createDeviceLocation(): DeviceLocation {
  return {
    isPermitted: async () =>
      (await navigator.permissions.query({ name: 'geolocation' })).state === 'granted',
    getPosition: () =>
      new Promise(resolve =>
        navigator.geolocation.getCurrentPosition(
          ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
          () => resolve(null),
          { timeout: 15_000 },
        ),
      ),
  };
}
