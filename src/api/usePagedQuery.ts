import { useRef, useState } from 'react';

import useSWR, { type SWRConfiguration } from 'swr';

import type { Page, ResponseOf, RouteDefinition, RouteInput } from '@diwan/contract';

import type { ApiError } from './ApiError';
import { requestRoute } from './httpClient';
import { getQueryKey, updateCachedQuery } from './queryCache';
import { fetchOrEvict, QUERY_OPTIONS } from './useApiQuery';

type ItemOf<Route> = ResponseOf<Route> extends Page<infer Item> ? Item : never;

export interface PagedQuery<Item> {
  /** Undefined until the first page is cached or has arrived. */
  items: Item[] | undefined;
  error: ApiError | undefined;
  hasMore: boolean;
  /** `failed` after a later page did not load. */
  loadMoreStatus: 'idle' | 'loading' | 'failed';
  loadMore(): Promise<void>;
  /** Goes back to a fresh first page. */
  refresh(): Promise<void>;
}

function appendPage<Item>(list: Page<Item>, page: Page<Item>): Page<Item> {
  return { items: [...list.items, ...page.items], nextCursor: page.nextCursor };
}

/**
 * Reads a paged route. All loaded items are cached as one `Page`, so `updateCachedQueries` edits
 * a list like any other response. A refetch reloads every loaded page, which keeps the scroll position.
 */
export function usePagedQuery<Route extends RouteDefinition>(
  route: Route,
  input: RouteInput<Route> | null,
  options?: SWRConfiguration<Page<ItemOf<Route>>, ApiError>,
): PagedQuery<ItemOf<Route>> {
  type List = Page<ItemOf<Route>>;
  const key = input && getQueryKey(route, input);
  const loaded = useRef({ key, pageCount: 1, isLoadingMore: false });
  const [loadMoreStatus, setLoadMoreStatus] =
    useState<PagedQuery<unknown>['loadMoreStatus']>('idle');

  function fetchPage(cursor?: string): Promise<List> {
    const { query }: { query?: unknown } = input ?? {};
    return requestRoute(route, {
      ...input,
      query: { ...(query as object), cursor },
    });
  }

  async function fetchLoadedPages(): Promise<List> {
    if (loaded.current.key !== key) loaded.current = { key, pageCount: 1, isLoadingMore: false };
    let list = await fetchPage();
    for (let index = 1; index < loaded.current.pageCount && list.nextCursor; index++) {
      list = appendPage(list, await fetchPage(list.nextCursor));
    }
    return list;
  }

  const { data, error, mutate } = useSWR<List, ApiError>(
    key,
    (queryKey: string) => fetchOrEvict(queryKey, fetchLoadedPages),
    { ...QUERY_OPTIONS, ...options },
  );

  async function loadMore(): Promise<void> {
    const cursor = data?.nextCursor;
    if (!key || !cursor || loaded.current.isLoadingMore) return;
    loaded.current.isLoadingMore = true;
    setLoadMoreStatus('loading');
    try {
      const page = await fetchPage(cursor);
      loaded.current.pageCount += 1;
      updateCachedQuery<List>(key, list =>
        list.nextCursor === cursor ? appendPage(list, page) : list,
      );
      setLoadMoreStatus('idle');
    } catch {
      setLoadMoreStatus('failed');
    }
    loaded.current.isLoadingMore = false;
  }

  async function refresh(): Promise<void> {
    loaded.current.pageCount = 1;
    await mutate();
  }

  return {
    items: data?.items,
    error,
    hasMore: Boolean(data?.nextCursor),
    loadMoreStatus,
    loadMore,
    refresh,
  };
}
