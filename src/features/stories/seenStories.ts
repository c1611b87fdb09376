import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import type { Story } from '@diwan/contract';

import { getAccountStoragePrefix } from '../../store';

/** The expiry time of each seen story, by id. */
export type SeenStories = Record<string, string>;

/** Kept on the device only: the server never learns who looked at a story. */
export const useSeenStories = create<SeenStories>(() => ({}));

const getStorageKey = (userId: string): string =>
  `${getAccountStoragePrefix(userId)}seenStories.v1`;

export async function loadSeenStories(userId: string): Promise<void> {
  const stored: SeenStories = JSON.parse(
    (await AsyncStorage.getItem(getStorageKey(userId))) ?? '{}',
  );
  const unexpiredEntries = Object.entries(stored).filter(
    ([, expiresAt]) => Date.parse(expiresAt) > Date.now(),
  );
  useSeenStories.setState(Object.fromEntries(unexpiredEntries), true);
}

export async function markStorySeen(
  userId: string,
  story: Pick<Story, 'id' | 'expiresAt'>,
): Promise<void> {
  useSeenStories.setState({ [story.id]: story.expiresAt });
  await AsyncStorage.setItem(getStorageKey(userId), JSON.stringify(useSeenStories.getState()));
}
