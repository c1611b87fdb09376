/**
 * The id of two members' conversation: a version 8 UUID from the BLAKE2b-512 hash of their ids.
 * The app derives it itself, so the server cannot present one contact's messages as another's.
 */
export function deriveConversationId(
  userIds: [string, string],
  computeBlake2b512Hex: (text: string) => string,
): string {
  const hex = computeBlake2b512Hex(`diwan.conversation.v1:${[...userIds].sort().join(':')}`);
  return [
    hex.slice(0, 8),
    hex.slice(8, 12),
    `8${hex.slice(13, 16)}`,
    `8${hex.slice(17, 20)}`,
    hex.slice(20, 32),
  ].join('-');
}
