import sodium from 'libsodium-wrappers-sumo';

import type { Sodium } from '../../../src/platform/sodium';

export function createSodium(): Sodium {
  return sodium;
}
