import { eventRoutes } from '@diwan/contract';

import type { FeatureHost } from '../../core';
import { notifyAttendees, notifyAttendeesJob } from './notifyAttendees';
import {
  cancelEvent,
  createEvent,
  getAttendedEvents,
  getAttendees,
  getEvent,
  joinEvent,
  leaveEvent,
  purgePastEvents,
  searchEvents,
  updateEvent,
} from './service';

export function registerEvents({ context, http, jobs }: FeatureHost): void {
  http.handle(eventRoutes.search, ({ userId, query, body }) =>
    searchEvents(context, userId, { ...query, ...body }),
  );
  http.handle(eventRoutes.listGoing, ({ userId, query }) =>
    getAttendedEvents(context, userId, query.cursor),
  );
  http.handle(eventRoutes.get, ({ userId, params }) =>
    getEvent(context.db, userId, params.eventId),
  );
  http.handle(eventRoutes.create, ({ userId, body }) => createEvent(context, userId, body));
  http.handle(eventRoutes.update, ({ userId, params, body }) =>
    updateEvent(context, userId, params.eventId, body),
  );
  http.handle(eventRoutes.cancel, ({ userId, params }) =>
    cancelEvent(context, userId, params.eventId),
  );

  http.handle(eventRoutes.join, ({ userId, params }) => joinEvent(context, userId, params.eventId));
  http.handle(eventRoutes.leave, ({ userId, params }) =>
    leaveEvent(context, userId, params.eventId),
  );
  http.handle(eventRoutes.listAttendees, ({ userId, params, query }) =>
    getAttendees(context, userId, params.eventId, query.cursor),
  );

  jobs.handle(notifyAttendeesJob, notice => notifyAttendees(context, notice));
  jobs.schedule('purgePastEvents', '25 3 * * *', () => purgePastEvents(context));
}
