import type { Rarity } from '../items';

export const BOX_PRICE = 100;
export const DUPLICATE_ITEM_POINTS = 50;
/** Percentages. They add up to 100. */
export const BOX_ODDS: Record<Rarity, number> = { common: 70, rare: 25, epic: 5 };
/** The most that all games together award a member per UTC day. */
export const DAILY_GAME_POINTS_CAP = 200;

/** A number of points, or a random common item. */
export type WheelPrize = number | 'item';

/** Clockwise from the top. Every segment is equally likely, so the drawn wheel shows the true odds. */
export const WHEEL_SEGMENTS: readonly WheelPrize[] = [10, 50, 20, 'item', 10, 100, 20, 'item'];
