import { create } from 'zustand';

import { eventRoutes, type Coordinates } from '@diwan/contract';

import { updateCachedQueries } from '../../api';
import type { CityId } from './cities';

/** The point that events are listed around: a city, or else the device's cell. */
export interface Origin {
  coordinates: Coordinates;
  cityId?: CityId;
}

/** In memory only. */
const useOriginStore = create<{ origin?: Origin }>(() => ({}));

export function useOrigin(): Origin | undefined {
  return useOriginStore(state => state.origin);
}

export function setOrigin(origin: Origin): void {
  // The origin travels in the request body, which is no part of a cache key.
  updateCachedQueries(eventRoutes.search, () => undefined);
  useOriginStore.setState({ origin });
}

/** A chosen city stays for the next visit. The device's cell is read again. */
export function clearDeviceOrigin(): void {
  if (!useOriginStore.getState().origin?.cityId) clearOrigin();
}

export function clearOrigin(): void {
  useOriginStore.setState({ origin: undefined });
}
