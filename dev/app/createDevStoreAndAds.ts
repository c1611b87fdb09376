import type { Platform } from '../../src/platform';
import { FakeAdSlot } from '../../test/fakes/FakeAdSlot';
import { FakeStore } from '../../test/fakes/FakeStore';

/** The fakes that both development entries hand in. */
export function createDevStoreAndAds(): Pick<Platform, 'store' | 'adSlot'> {
  return {
    // The first attempt to buy these products shows the shop's other states.
    store: new FakeStore({
      frame_coins: 'pending',
      effect_eagle: 'cancelled',
      effect_roses: 'failed',
    }),
    adSlot: new FakeAdSlot(),
  };
}
