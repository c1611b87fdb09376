import { eventRoutes, type CommunityEvent } from '@diwan/contract';

import { refetchQueries, updateCachedQueries } from '../../api';
import { removePageItems } from '../memberContent';

const LIST_ROUTES = [eventRoutes.search, eventRoutes.listGoing];

/** A change can move an event into, out of or within a list, so the lists are fetched again. */
export function cacheChangedEvent(event: CommunityEvent): void {
  updateCachedQueries(eventRoutes.get, () => event, { params: { eventId: event.id } });
  for (const route of LIST_ROUTES) void refetchQueries(route);
}

export function removeCachedEventsBy(creatorId: string): void {
  const isByCreator = (event: CommunityEvent): boolean => event.creator.id === creatorId;
  for (const route of LIST_ROUTES) {
    updateCachedQueries(route, page => removePageItems(page, isByCreator));
  }
  updateCachedQueries(eventRoutes.get, event => (isByCreator(event) ? undefined : event));
  void refetchQueries(eventRoutes.get);
  void refetchQueries(eventRoutes.listAttendees);
}
