import type { DeviceLocation } from '../location';

export function createDeviceLocation(): DeviceLocation {
  return {};
}
