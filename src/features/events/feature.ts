import type { AppFeature } from '../../navigation/AppFeature';
import { EventAttendeesScreen } from './detail/EventAttendeesScreen';
import { EventDetailScreen } from './detail/EventDetailScreen';
import { EventsRuntime } from './EventsRuntime';
import { CreateEventScreen } from './form/CreateEventScreen';
import { EditEventScreen } from './form/EditEventScreen';
import { EventsScreen } from './list/EventsScreen';

export const eventsFeature: AppFeature = {
  Runtime: EventsRuntime,
  screens: {
    Events: { component: EventsScreen, path: 'events' },
    EventDetail: { component: EventDetailScreen, path: 'event/:eventId' },
    EventAttendees: { component: EventAttendeesScreen },
    CreateEvent: { component: CreateEventScreen },
    EditEvent: { component: EditEventScreen },
  },
};
