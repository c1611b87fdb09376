import { useMemo } from 'react';

import { decryptMessage, type DecryptableMessage, type MessageEnvelope } from '@diwan/contract';

import { getPlatform } from '../../platform';
import { useKeyring } from '../keys';

/**
 * Decrypts `message` for the component that shows it, so plaintext exists only for rendered rows.
 * Null when it cannot be decrypted, and undefined while the keyring loads.
 */
export function useEnvelope(
  message: DecryptableMessage | null,
  conversationId: string,
): MessageEnvelope | null | undefined {
  const keyring = useKeyring();
  return useMemo(
    () =>
      keyring && message && decryptMessage(getPlatform().sodium, message, conversationId, keyring),
    [message, conversationId, keyring],
  );
}
