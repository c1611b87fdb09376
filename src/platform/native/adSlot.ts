import type { AdPlacement, AdSlot, PromotionId } from '../adSlot';

const PROMOTION_IDS: Record<AdPlacement, PromotionId[]> = {
  feed: ['rooms', 'quiz', 'events'],
  play: ['events', 'rooms'],
};

/** The app takes no ad vendor, so each placement cycles through Dîwan's own promotions. */
export function createAdSlot(): AdSlot {
  const loadCounts = { feed: 0, play: 0 };
  return {
    async load(placement) {
      const promotionIds = PROMOTION_IDS[placement];
      const index = loadCounts[placement]++ % promotionIds.length;
      return { kind: 'promotion', promotionId: promotionIds[index]! };
    },
  };
}
