import useSWR, { mutate, type SWRConfiguration, type SWRResponse } from 'swr';

import type { ResponseOf, RouteDefinition, RouteInput } from '@diwan/contract';

import { ApiError, hasErrorCode } from './ApiError';
import { requestRoute } from './httpClient';
import { getQueryKey, recordQueryChange } from './queryCache';

export const QUERY_OPTIONS = {
  // The socket reports changes and reconnections, and every needless request costs the member data.
  revalidateOnFocus: false,
  revalidateOnReconnect: false,
  dedupingInterval: 300,
  errorRetryCount: 3,
  shouldRetryOnError: error => error instanceof ApiError && error.isTransient,
  onSuccess: (_data, key) => recordQueryChange(key),
} satisfies SWRConfiguration;

/** What the server no longer shows must not stay on screen or on the device. */
export async function fetchOrEvict<Data>(
  key: string,
  fetchData: () => Promise<Data>,
): Promise<Data> {
  try {
    return await fetchData();
  } catch (error) {
    if (hasErrorCode(error, 'NOT_FOUND', 'FORBIDDEN')) {
      await mutate(key, undefined, { revalidate: false });
      recordQueryChange(key);
    }
    throw error;
  }
}

/** Reads a GET route through the cache. Pass `{}` for a route without input, and null to wait. */
export function useApiQuery<Route extends RouteDefinition>(
  route: Route,
  input: RouteInput<Route> | null,
  options?: SWRConfiguration<ResponseOf<Route>, ApiError>,
): SWRResponse<ResponseOf<Route>, ApiError> {
  return useSWR<ResponseOf<Route>, ApiError>(
    input && getQueryKey(route, input),
    (key: string) => fetchOrEvict(key, () => requestRoute<ResponseOf<Route>>(route, input ?? {})),
    { ...QUERY_OPTIONS, ...options },
  );
}
