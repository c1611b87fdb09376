import { useCallback } from 'react';

import { useFocusEffect } from '@react-navigation/native';
import type { SWRResponse } from 'swr';

import { peopleRoutes, postEvents, type Profile } from '@diwan/contract';

import { refetchQueries, useApiQuery, useSocketEvent, type ApiError } from '../../api';
import { useAccount } from '../../store';

export function refetchProfile(userId: string): void {
  void refetchQueries(peopleRoutes.getProfile, { params: { userId } });
}

/** Fetches each time the screen gains focus, since other screens change the frame, counts and room. */
export function useProfileQuery(userId: string): SWRResponse<Profile, ApiError> {
  const isOwn = useAccount().id === userId;
  useSocketEvent(
    postEvents.created,
    ({ authorId }) => authorId === userId && refetchProfile(userId),
  );
  useSocketEvent(postEvents.removed, () => isOwn && refetchProfile(userId));

  const query = useApiQuery(
    peopleRoutes.getProfile,
    { params: { userId } },
    { revalidateOnMount: false },
  );
  useFocusEffect(useCallback(() => refetchProfile(userId), [userId]));
  return query;
}
