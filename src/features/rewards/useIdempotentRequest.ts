import { useRef } from 'react';

import { ApiError, createIdempotencyKey } from '../../api';

/**
 * Gives `sendRequest` an idempotency key that changes only after a definite reply. After a lost
 * reply, the next attempt therefore receives the first result and is not charged again.
 */
export function useIdempotentRequest<Result>(
  sendRequest: (idempotencyKey: string) => Promise<Result>,
): () => Promise<Result> {
  const pendingKey = useRef<string>(null);

  return async () => {
    pendingKey.current ??= createIdempotencyKey();
    try {
      const result = await sendRequest(pendingKey.current);
      pendingKey.current = null;
      return result;
    } catch (error) {
      if (!(error instanceof ApiError && error.isTransient)) pendingKey.current = null;
      throw error;
    }
  };
}
