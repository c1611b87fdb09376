import type { Platform } from '../../src/platform';

/** The fakes that both development entries hand in. */
export function createDevStoreAndAds(): Partial<Platform> {
  return {};
}
