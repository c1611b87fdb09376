import { useRef, useState } from 'react';

import { showErrorToast } from '../blocks/toast';

/** Wraps `action` for a button: one run at a time, a pending flag, and a toast when it rejects. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
): [run: (...actionArguments: Arguments) => Promise<void>, isPending: boolean] {
  const [isPending, setIsPending] = useState(false);
  const isRunning = useRef(false);

  async function runAction(...actionArguments: Arguments): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsPending(true);
    await action(...actionArguments).catch(showErrorToast);
    isRunning.current = false;
    setIsPending(false);
  }
  return [runAction, isPending];
}
