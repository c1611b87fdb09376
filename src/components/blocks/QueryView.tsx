import type { ReactElement, ReactNode } from 'react';

import type { SWRResponse } from 'swr';

import { ErrorState } from './ErrorState';
import { ListSkeleton } from './ListSkeleton';

interface QueryViewProps<Data> {
  query: Pick<SWRResponse<Data>, 'data' | 'error' | 'mutate'>;
  skeleton?: ReactElement;
  children: (data: Data) => ReactNode;
}

/** Shows cached data if there is any, else the error, else the skeleton. */
export function QueryView<Data>({
  query,
  skeleton = <ListSkeleton />,
  children,
}: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return query.error ? <ErrorState error={query.error} onRetry={() => query.mutate()} /> : skeleton;
}
