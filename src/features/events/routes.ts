export interface EventsRoutes {
  Events: undefined;
  EventDetail: { eventId: string };
}
