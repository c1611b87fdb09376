import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useIsFocused } from '@react-navigation/native';

import { activityRoutes, type Activity } from '@diwan/contract';

import { callApi, useIsConnected } from '../../api';

function useIsInBackground(): boolean {
  const [appState, setAppState] = useState(AppState.currentState);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);
  return appState === 'background';
}

/** Marks `activities` read on the server while they are on screen. Their rows stay highlighted. */
export function useMarkRead(activities: Activity[] | undefined): void {
  const isFocused = useIsFocused();
  const isInBackground = useIsInBackground();
  const isConnected = useIsConnected();
  const newestId = activities?.find(activity => !activity.isRead)?.id;

  useEffect(() => {
    if (!newestId || !isFocused || isInBackground || !isConnected) return;
    // After a failure the badge stays, and the next visit tries again.
    callApi(activityRoutes.markRead, { body: { newestId } }).catch(() => undefined);
  }, [newestId, isFocused, isInBackground, isConnected]);
}
