import type { Sodium } from './sodium';

const GROUPS_PER_MEMBER = 6;
const BYTES_PER_GROUP = 5;
const DIGITS_PER_GROUP = 5;

interface MemberKey {
  userId: string;
  publicKey: string;
}

function computeFingerprint(sodium: Sodium, { userId, publicKey }: MemberKey): string[] {
  const hash = sodium.crypto_generichash(32, `diwan.safetyNumber.v1:${userId}:${publicKey}`, null);
  return Array.from({ length: GROUPS_PER_MEMBER }, (_, groupIndex) => {
    const bytes = hash.subarray(groupIndex * BYTES_PER_GROUP, (groupIndex + 1) * BYTES_PER_GROUP);
    const value = bytes.reduce((sum, byte) => sum * 256 + byte, 0);
    return String(value % 10 ** DIGITS_PER_GROUP).padStart(DIGITS_PER_GROUP, '0');
  });
}

/** Twelve groups of five digits, the same on both devices whatever the order of `members`. */
export function computeSafetyNumber(sodium: Sodium, members: [MemberKey, MemberKey]): string[] {
  return [...members]
    .sort((first, second) => (first.userId < second.userId ? -1 : 1))
    .flatMap(member => computeFingerprint(sodium, member));
}
