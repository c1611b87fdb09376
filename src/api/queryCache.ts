import AsyncStorage from '@react-native-async-storage/async-storage';
import { mutate, SWRConfig, unload } from 'swr';
import { throttle } from 'throttle-debounce';

import {
  buildRouteUrl,
  type ResponseOf,
  type RouteDefinition,
  type RouteInput,
} from '@diwan/contract';

import { getAccountStoragePrefix } from '../store';

/** Android cannot read an AsyncStorage value above 2 MB. */
const MAX_STORED_CHARACTERS = 600_000;
const SAVE_INTERVAL_MS = 1000;
const STORED_KEY_PREFIX = 'stored ';

const { cache } = SWRConfig.defaultValue;
/** Least recently fetched first. */
const recentKeys = new Set<string>();
let storageKey: string | null = null;

function getKeyPrefix(route: RouteDefinition): string {
  return `${route.isMemoryOnly ? 'memory ' : STORED_KEY_PREFIX}${route.path} `;
}

export function getQueryKey(route: RouteDefinition, input?: object): string {
  return getKeyPrefix(route) + buildRouteUrl(route, input);
}

function listKeys(route: RouteDefinition, input?: object): string[] {
  if (input) return [getQueryKey(route, input)];
  return [...cache.keys()].filter(key => key.startsWith(getKeyPrefix(route)));
}

function serializeRecentEntries(): string {
  const entries: string[] = [];
  let characterCount = 0;
  for (const key of [...recentKeys].reverse()) {
    const data: unknown = cache.get(key)?.data;
    if (data === undefined) continue;
    const entry = JSON.stringify([key, data]);
    if (characterCount + entry.length > MAX_STORED_CHARACTERS) continue;
    characterCount += entry.length;
    entries.unshift(entry);
  }
  return `[${entries.join()}]`;
}

const scheduleSave = throttle(
  SAVE_INTERVAL_MS,
  () => {
    if (storageKey) void AsyncStorage.setItem(storageKey, serializeRecentEntries());
  },
  { noLeading: true },
);

export function recordQueryChange(key: string): void {
  if (!key.startsWith(STORED_KEY_PREFIX)) return;
  recentKeys.delete(key);
  recentKeys.add(key);
  scheduleSave();
}

/** Empties the cache, and fills it with what this device stored for `userId`, if any. */
export async function switchQueryCache(userId: string | null): Promise<void> {
  storageKey = null;
  recentKeys.clear();
  // This also discards the responses of requests that the previous account still has in flight.
  unload({ revalidate: false });
  if (!userId) return;

  const userStorageKey = `${getAccountStoragePrefix(userId)}queryCache.v1`;
  const entries: [string, unknown][] = JSON.parse(
    (await AsyncStorage.getItem(userStorageKey)) ?? '[]',
  );
  for (const [key, data] of entries) {
    recentKeys.add(key);
    await mutate(key, data, { revalidate: false });
  }
  storageKey = userStorageKey;
}

export function updateCachedQuery<Data>(
  key: string,
  update: (data: Data) => Data | undefined,
): void {
  const state = cache.get(key);
  if (state?.data === undefined) return;
  const data = update(state.data);
  if (data === state.data) return;
  // swr discards the response of a request that a mutation overlaps, so that request is repeated.
  void mutate(key, data, { revalidate: state.isValidating === true });
  recordQueryChange(key);
}

/**
 * Rewrites the cached responses of `route` without a request: the one for `input`, or else all of them.
 * Returning undefined drops a response.
 */
export function updateCachedQueries<Route extends RouteDefinition>(
  route: Route,
  update: (data: ResponseOf<Route>) => ResponseOf<Route> | undefined,
  input?: RouteInput<Route>,
): void {
  for (const key of listKeys(route, input)) updateCachedQuery(key, update);
}

/** Fetches the mounted queries of `route` again: the one for `input`, or else all of them. */
export async function refetchQueries<Route extends RouteDefinition>(
  route: Route,
  input?: RouteInput<Route>,
): Promise<void> {
  await Promise.all(listKeys(route, input).map(key => mutate(key)));
}

export async function refetchAllQueries(): Promise<void> {
  await mutate(() => true);
}
