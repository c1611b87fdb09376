import { useEffect } from 'react';

import pLimit from 'p-limit';

import { MAX_POST_SUBSCRIPTIONS, postCommands } from '@diwan/contract';

import { sendCommand } from '../../api';

interface Subscription {
  type: 'author' | 'post';
  id: string;
}

/** Oldest first. */
const subscriptions = new Set<Subscription>();
/** Each command replaces the whole set, so a later one must not overtake an earlier one. */
const runInOrder = pLimit(1);

function listIds(type: Subscription['type']): string[] {
  return [...subscriptions]
    .filter(subscription => subscription.type === type)
    .map(({ id }) => id)
    .slice(-MAX_POST_SUBSCRIPTIONS);
}

function sendSubscriptions(): void {
  // The next connection repeats a command that fails.
  runInOrder(() =>
    sendCommand(postCommands.subscribe, { authorIds: listIds('author'), postIds: listIds('post') }),
  ).catch(() => undefined);
}

export function restoreSubscriptions(): void {
  if (subscriptions.size > 0) sendSubscriptions();
}

/** Receives the events of a profile or a post while the calling component is mounted. */
export function usePostSubscription(type: Subscription['type'], id: string): void {
  useEffect(() => {
    const subscription = { type, id };
    subscriptions.add(subscription);
    sendSubscriptions();
    return () => {
      subscriptions.delete(subscription);
      sendSubscriptions();
    };
  }, [type, id]);
}
