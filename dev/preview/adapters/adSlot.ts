import type { AdSlot } from '../../../src/platform/adSlot';

export function createAdSlot(): AdSlot {
  return {};
}
