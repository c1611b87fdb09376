import { useRef } from 'react';

import { randomUUID } from 'expo-crypto';

type SendOnce = <Result>(
  input: unknown,
  send: (idempotencyKey: string) => Promise<Result>,
) => Promise<Result>;

/** Returns a function that gives `send` a new key, or the key of a failed attempt with an equal `input`. */
export function useIdempotencyKey(): SendOnce {
  const failedAttempt = useRef<{ inputJson: string; key: string }>(undefined);

  return async (input, send) => {
    const inputJson = JSON.stringify(input);
    const key =
      failedAttempt.current?.inputJson === inputJson ? failedAttempt.current.key : randomUUID();
    failedAttempt.current = undefined;
    try {
      return await send(key);
    } catch (error) {
      failedAttempt.current = { inputJson, key };
      throw error;
    }
  };
}
