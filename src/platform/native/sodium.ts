import * as nativeSodium from 'react-native-libsodium';

import type { Sodium } from '../sodium';

export function createSodium(): Sodium {
  return nativeSodium;
}
