import type { Passkeys } from '../passkeys';

export function createPasskeys(): Passkeys {
  return {};
}
