export type AdPlacement = 'feed' | 'play';
export type PromotionId = 'rooms' | 'events' | 'quiz';

/** A `promotion` is a card for one of Dîwan's own features, which the app translates. */
export type Ad =
  | { kind: 'promotion'; promotionId: PromotionId }
  | { kind: 'external'; advertiser: string; title: string; body: string; url: string };

/** The source of ads. It receives the placement, and nothing about the member. */
export interface AdSlot {
  /** Resolves to null when no ad is available. */
  load(placement: AdPlacement): Promise<Ad | null>;
}
