import { useEffect } from 'react';

import { registerAccountCleanup, subscribeToConnect } from '../../api';
import { getPlatform } from '../../platform';
import { useAccount } from '../../store';
import { closeOutbox, getOutbox } from './accountOutbox';
import { getOutboxDirectory } from './OutboxStorage';

async function deleteOutboxFiles(userId: string): Promise<void> {
  closeOutbox(userId);
  await getPlatform().files.deleteDirectory(getOutboxDirectory(userId));
}

export function OutboxRuntime(): null {
  const { id: userId } = useAccount();

  useEffect(() => registerAccountCleanup(deleteOutboxFiles), []);
  useEffect(() => {
    const outbox = getOutbox(userId);
    void outbox.start();
    const unsubscribe = subscribeToConnect(() => outbox.skipRetryDelays());
    return () => {
      unsubscribe();
      closeOutbox(userId);
    };
  }, [userId]);
  return null;
}
