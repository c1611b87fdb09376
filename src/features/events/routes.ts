export interface EventsRoutes {
  Events: undefined;
  EventDetail: { eventId: string };
  EventAttendees: { eventId: string };
  CreateEvent: undefined;
  EditEvent: { eventId: string };
}
