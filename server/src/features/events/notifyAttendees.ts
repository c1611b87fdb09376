import { defineJob, type ServerContext } from '../../core';
import { createActivity } from '../activity';
import { listAttendees } from './repository';

interface EventNotice {
  eventId: string;
  creatorId: string;
  type: 'eventUpdated' | 'eventCancelled';
}

export const notifyAttendeesJob = defineJob<EventNotice>('notifyEventAttendees');

export async function notifyAttendees(
  context: ServerContext,
  { eventId, creatorId, type }: EventNotice,
): Promise<void> {
  let cursor: string | undefined;
  do {
    const page = await listAttendees(context.db, creatorId, eventId, cursor);
    for (const { id: recipientId } of page.items) {
      await createActivity(context, { type, actorId: creatorId, recipientId, resourceId: eventId });
    }
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}
