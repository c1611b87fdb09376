import type { Passkeys } from '../../../src/platform/passkeys';

export function createPasskeys(): Passkeys {
  return {};
}
