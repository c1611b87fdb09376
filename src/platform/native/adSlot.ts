import type { AdSlot } from '../adSlot';

export function createAdSlot(): AdSlot {
  return {};
}
