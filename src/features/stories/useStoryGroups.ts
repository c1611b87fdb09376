import { useMemo } from 'react';

import { storyRoutes, type StoryGroup } from '@diwan/contract';

import { usePagedQuery, type PagedQuery } from '../../api';
import { useNow } from '../../components';
import { filterStories } from './storyCache';

const EXPIRY_CHECK_MS = 15_000;

/** Drops a story when it expires, also from the offline cache. */
export function useStoryGroups({
  isRefetchedOnMount,
}: {
  isRefetchedOnMount: boolean;
}): PagedQuery<StoryGroup> {
  const query = usePagedQuery(
    storyRoutes.list,
    { query: {} },
    { revalidateIfStale: isRefetchedOnMount },
  );
  const now = useNow(EXPIRY_CHECK_MS);
  const items = useMemo(
    () => query.items && filterStories(query.items, story => Date.parse(story.expiresAt) > now),
    [query.items, now],
  );
  return { ...query, items };
}
