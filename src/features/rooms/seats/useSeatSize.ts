import { useWindowDimensions } from 'react-native';

const MAX_AVATAR_SIZE = 62;
/** Four framed avatars fit side by side at this share of the screen's width. */
const AVATAR_WIDTH_SHARE = 0.16;

export function useSeatSize(): number {
  return Math.min(MAX_AVATAR_SIZE, Math.floor(useWindowDimensions().width * AVATAR_WIDTH_SHARE));
}
