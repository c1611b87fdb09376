import { useCallback } from 'react';

import { peopleRoutes, type UserSummary } from '@diwan/contract';

import { callApi, refetchQueries, updateCachedQueries } from '../../api';
import { showErrorToast, showToast } from '../../components';
import { useTranslation } from '../../locale';
import { omitUser, removeCachedPerson } from './peopleCache';

const blockListeners = new Set<(userId: string) => void>();

/**
 * Calls `listener` when a block with a member starts, in either direction. The blocker's device
 * hears of it twice, from the response and from the socket. Returns the unsubscribe function.
 */
export function subscribeToBlock(listener: (userId: string) => void): () => void {
  blockListeners.add(listener);
  return () => void blockListeners.delete(listener);
}

export function applyBlock(userId: string): void {
  removeCachedPerson(userId);
  for (const listener of [...blockListeners]) listener(userId);
  void refetchQueries(peopleRoutes.getProfile);
  void refetchQueries(peopleRoutes.listBlocked);
}

export async function unblockUser(userId: string): Promise<void> {
  await callApi(peopleRoutes.unblock, { params: { userId } });
  updateCachedQueries(peopleRoutes.listBlocked, page => omitUser(page, userId));
}

async function undoBlock(userId: string, wasFollowing: boolean): Promise<void> {
  await unblockUser(userId);
  if (wasFollowing) await callApi(peopleRoutes.follow, { params: { userId } });
}

/** Returns a function that blocks at once and offers an undo. It shows a failure as a toast. */
export function useBlockUser(): (user: UserSummary) => Promise<void> {
  const { t } = useTranslation();
  return useCallback(
    async ({ id: userId, displayName: name }) => {
      try {
        const { wasFollowing } = await callApi(peopleRoutes.block, { params: { userId } });
        applyBlock(userId);
        const onPress = (): void => void undoBlock(userId, wasFollowing).catch(showErrorToast);
        showToast(t('people.blocked.done', { name }), {
          action: { label: t('common.undo'), onPress },
        });
      } catch (error) {
        showErrorToast(error);
      }
    },
    [t],
  );
}
