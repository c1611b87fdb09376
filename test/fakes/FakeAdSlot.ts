import type { Ad, AdPlacement, AdSlot } from '../../src/platform/adSlot';

const ADS: Record<AdPlacement, Ad> = {
  feed: {
    kind: 'external',
    advertiser: 'Sample advertiser',
    title: 'Mountain tea, delivered',
    body: 'Black tea with cardamom, at your door.',
    url: 'https://example.com/tea',
  },
  play: { kind: 'promotion', promotionId: 'events' },
};

/** Serves one ad of each kind. */
export class FakeAdSlot implements AdSlot {
  async load(placement: AdPlacement): Promise<Ad | null> {
    return ADS[placement];
  }
}
