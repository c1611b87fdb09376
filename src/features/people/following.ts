import { create } from 'zustand';

import { peopleRoutes, type FollowStatus, type Person } from '@diwan/contract';

import { callApi } from '../../api';
import { showErrorToast } from '../../components';
import { updateCachedPerson } from './peopleCache';

/** By member id: the status of the last tap, while its request is under way. */
const usePendingStatuses = create<Record<string, FollowStatus | undefined>>(() => ({}));

export function useFollowStatus(person: Person): FollowStatus {
  return usePendingStatuses(statuses => statuses[person.id]) ?? person.followStatus;
}

async function sendFollowStatus(userId: string, status: FollowStatus): Promise<FollowStatus> {
  const input = { params: { userId } };
  if (status !== 'none') return (await callApi(peopleRoutes.follow, input)).followStatus;
  await callApi(peopleRoutes.unfollow, input);
  return 'none';
}

/** Shows `status` at once. One request runs at a time, so the last of several rapid taps wins. */
export async function changeFollowStatus(userId: string, status: FollowStatus): Promise<void> {
  const getPendingStatus = (): FollowStatus | undefined => usePendingStatuses.getState()[userId];
  const isSending = getPendingStatus() !== undefined;
  usePendingStatuses.setState({ [userId]: status });
  if (isSending) return;

  try {
    let nextStatus: FollowStatus | undefined = status;
    while (nextStatus) {
      updateCachedPerson(userId, { followStatus: await sendFollowStatus(userId, nextStatus) });
      nextStatus = getPendingStatus() === nextStatus ? undefined : getPendingStatus();
    }
  } catch (error) {
    showErrorToast(error);
  }
  usePendingStatuses.setState({ [userId]: undefined });
}
