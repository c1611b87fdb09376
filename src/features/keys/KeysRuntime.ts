import { useEffect } from 'react';

import { registerAccountCleanup } from '../../api';
import { deleteKeyring, useKeyring } from './keyring';

export function KeysRuntime(): null {
  // Reads the keyring at the start, so that the first chat opens without waiting for it.
  useKeyring();
  useEffect(() => registerAccountCleanup(deleteKeyring), []);
  return null;
}
