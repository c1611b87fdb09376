import type { Coordinates } from '@diwan/contract';

export interface DeviceLocation {
  /** Never shows a prompt. */
  isPermitted(): Promise<boolean>;
  /** Resolves to null when location services are off, or no position arrives in time. */
  getPosition(): Promise<Coordinates | null>;
}
