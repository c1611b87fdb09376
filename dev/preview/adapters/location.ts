import type { DeviceLocation } from '../../../src/platform/location';

export function createDeviceLocation(): DeviceLocation {
  return {};
}
