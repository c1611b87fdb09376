import { useEffect, useState, type ReactElement } from 'react';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { getAccountStoragePrefix, useOwnProfile } from '../../store';
import { SuspensionSheet } from './SuspensionSheet';

/** Opens once for each suspension on this device. */
export function SuspensionNotice(): ReactElement {
  const { id, status } = useOwnProfile();
  const [isUnread, setIsUnread] = useState(false);
  const isSuspended = status === 'suspended';
  const storageKey = `${getAccountStoragePrefix(id)}suspensionNoticeRead`;

  useEffect(() => {
    if (isSuspended)
      void AsyncStorage.getItem(storageKey).then(value => setIsUnread(value === null));
    else void AsyncStorage.removeItem(storageKey);
  }, [isSuspended, storageKey]);

  function markRead(): void {
    setIsUnread(false);
    void AsyncStorage.setItem(storageKey, 'true');
  }

  return <SuspensionSheet isOpen={isSuspended && isUnread} onClose={markRead} />;
}
