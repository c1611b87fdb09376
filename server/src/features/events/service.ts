import { isDeepStrictEqual } from 'node:util';

import {
  findStartTimeError,
  isEventOpen,
  type CommunityEvent,
  type Coordinates,
  type EventDetails,
  type NewEvent,
  type Page,
  type UserSummary,
} from '@diwan/contract';

import {
  AppError,
  enqueueJob,
  runIdempotently,
  type Database,
  type ServerContext,
} from '../../core';
import type { ReportableContent } from '../posts';
import { notifyAttendeesJob } from './notifyAttendees';
import {
  deleteAttendee,
  deleteEventsBefore,
  findEvent,
  insertAttendee,
  insertEvent,
  listAttendedEvents,
  listAttendees,
  listEventsWithin,
  lockEvent,
  updateEventDetails,
  updateEventFlags,
} from './repository';

/** An attendee who is late still needs the address. */
const GOING_GRACE_PERIOD_MS = 12 * 3_600_000;
const RETENTION_MS = 30 * 86_400_000;
/** A new background alone notifies nobody. */
const ANNOUNCED_FIELDS = ['title', 'startsAt', 'placeName', 'coordinates'] as const;

export async function getEvent(
  db: Database,
  viewerId: string,
  eventId: string,
): Promise<CommunityEvent> {
  const event = await findEvent(db, viewerId, eventId);
  if (!event) throw new AppError('NOT_FOUND', `Event ${eventId} does not exist`);
  return event;
}

function assertCreator(event: CommunityEvent, userId: string): void {
  if (event.creator.id === userId) return;
  throw new AppError('FORBIDDEN', `The caller is not the creator of event ${event.id}`);
}

function assertOpen(context: ServerContext, event: CommunityEvent): void {
  if (isEventOpen(event, context.clock.getNow())) return;
  throw new AppError('EVENT_CLOSED', `Event ${event.id} has started or is cancelled`);
}

function assertStartTime(context: ServerContext, startsAt: string): void {
  const code = findStartTimeError(startsAt, context.clock.getNow());
  if (code) throw new AppError(code, `startsAt ${startsAt} is not within the next two years`);
}

/** Runs `applyChange` on the locked event, and resolves to its state afterwards. */
function changeEvent(
  context: ServerContext,
  userId: string,
  eventId: string,
  applyChange: (transaction: Database, event: CommunityEvent) => Promise<void>,
): Promise<CommunityEvent> {
  return context.db.transaction().execute(async transaction => {
    await lockEvent(transaction, eventId);
    await applyChange(transaction, await getEvent(transaction, userId, eventId));
    return getEvent(transaction, userId, eventId);
  });
}

export function searchEvents(
  context: ServerContext,
  viewerId: string,
  { cursor, ...area }: { origin: Coordinates; radiusKm: number; cursor?: string },
): Promise<Page<CommunityEvent>> {
  const startsAfter = context.clock.getNow();
  return listEventsWithin(context.db, { viewerId, startsAfter, cursor }, area);
}

export function getAttendedEvents(
  context: ServerContext,
  viewerId: string,
  cursor?: string,
): Promise<Page<CommunityEvent>> {
  const startsAfter = new Date(context.clock.getNow().getTime() - GOING_GRACE_PERIOD_MS);
  return listAttendedEvents(context.db, { viewerId, startsAfter, cursor });
}

export async function getAttendees(
  context: ServerContext,
  viewerId: string,
  eventId: string,
  cursor?: string,
): Promise<Page<UserSummary>> {
  assertCreator(await getEvent(context.db, viewerId, eventId), viewerId);
  return listAttendees(context.db, viewerId, eventId, cursor);
}

export async function createEvent(
  context: ServerContext,
  creatorId: string,
  { idempotencyKey, ...details }: NewEvent,
): Promise<CommunityEvent> {
  const request = { userId: creatorId, operation: 'event.create', idempotencyKey };
  const { resourceId } = await runIdempotently(context, request, async (transaction, id) => {
    assertStartTime(context, details.startsAt);
    await insertEvent(transaction, { id, creatorId }, details);
    await insertAttendee(transaction, id, creatorId);
  });
  return getEvent(context.db, creatorId, resourceId);
}

export function updateEvent(
  context: ServerContext,
  creatorId: string,
  eventId: string,
  details: EventDetails,
): Promise<CommunityEvent> {
  return changeEvent(context, creatorId, eventId, async (transaction, event) => {
    assertCreator(event, creatorId);
    assertOpen(context, event);
    assertStartTime(context, details.startsAt);
    await updateEventDetails(transaction, eventId, details);

    const next = { ...details, startsAt: new Date(details.startsAt).toISOString() };
    const isChanged = ANNOUNCED_FIELDS.some(name => !isDeepStrictEqual(event[name], next[name]));
    if (!isChanged || event.hidden) return;
    await enqueueJob(transaction, notifyAttendeesJob, { eventId, creatorId, type: 'eventUpdated' });
  });
}

export function cancelEvent(
  context: ServerContext,
  creatorId: string,
  eventId: string,
): Promise<CommunityEvent> {
  return changeEvent(context, creatorId, eventId, async (transaction, event) => {
    assertCreator(event, creatorId);
    if (event.isCancelled) return;
    await updateEventFlags(transaction, eventId, { isCancelled: true });
    await enqueueJob(transaction, notifyAttendeesJob, {
      eventId,
      creatorId,
      type: 'eventCancelled',
    });
  });
}

export function joinEvent(
  context: ServerContext,
  userId: string,
  eventId: string,
): Promise<CommunityEvent> {
  return changeEvent(context, userId, eventId, async (transaction, event) => {
    assertOpen(context, event);
    await insertAttendee(transaction, eventId, userId);
  });
}

export function leaveEvent(
  context: ServerContext,
  userId: string,
  eventId: string,
): Promise<CommunityEvent> {
  return changeEvent(context, userId, eventId, async (transaction, event) => {
    if (event.creator.id === userId) {
      throw new AppError('FORBIDDEN', `The creator cannot leave event ${eventId}`);
    }
    await deleteAttendee(transaction, eventId, userId);
  });
}

/** Does nothing for an event that no longer exists. */
export function setEventHidden(
  context: ServerContext,
  eventId: string,
  isHidden: boolean,
): Promise<void> {
  return updateEventFlags(context.db, eventId, { hidden: isHidden });
}

export async function findReportableEvent(
  context: ServerContext,
  viewerId: string,
  eventId: string,
): Promise<ReportableContent | undefined> {
  const event = await findEvent(context.db, viewerId, eventId);
  return (
    event && {
      authorId: event.creator.id,
      text: `${event.title}\n${event.placeName}`,
      mediaIds: [],
    }
  );
}

/** Who attended which event is sensitive, so the record does not stay. */
export function purgePastEvents(context: ServerContext): Promise<void> {
  return deleteEventsBefore(context.db, new Date(context.clock.getNow().getTime() - RETENTION_MS));
}
