import { useEffect } from 'react';

import { throttle } from 'throttle-debounce';

import { activityEvents, activityRoutes } from '@diwan/contract';

import { refetchQueries, subscribeToEvent, updateCachedQueries, useSocketEvent } from '../../api';
import { subscribeToBlock } from '../people';

/** A burst of likes then costs one pair of requests per interval. */
const REFETCH_INTERVAL_MS = 1000;

function refetchUnreadCount(): void {
  void refetchQueries(activityRoutes.getUnreadCount);
}

function refetchActivities(): void {
  refetchUnreadCount();
  void refetchQueries(activityRoutes.listActivities);
}

function removeActor(userId: string): void {
  updateCachedQueries(activityRoutes.listActivities, page => ({
    ...page,
    items: page.items.filter(activity => activity.actor.id !== userId),
  }));
  refetchUnreadCount();
}

export function ActivityRuntime(): null {
  useSocketEvent(activityEvents.read, refetchUnreadCount);
  useEffect(() => subscribeToBlock(removeActor), []);
  useEffect(() => {
    const scheduleRefetch = throttle(REFETCH_INTERVAL_MS, refetchActivities);
    const unsubscribe = subscribeToEvent(activityEvents.changed, () => scheduleRefetch());
    return () => {
      unsubscribe();
      scheduleRefetch.cancel();
    };
  }, []);
  return null;
}
