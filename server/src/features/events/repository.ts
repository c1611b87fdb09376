import { sql, type RawBuilder, type SqlBool } from 'kysely';

import type { CommunityEvent, Coordinates, EventDetails, Page, UserSummary } from '@diwan/contract';

import { buildPage, isVisibleTo, PAGE_QUERY_LIMIT, type Database } from '../../core';
import { isWithinRadius } from '../nearby';
import { selectUserSummary } from '../users';
import type { EventsTables } from './tables';

export interface EventRange {
  viewerId: string;
  startsAfter: Date;
  cursor: string | undefined;
}

type DetailColumns = Pick<
  EventsTables['events'],
  'title' | 'startsAt' | 'placeName' | 'lat' | 'lng' | 'background'
>;

function convertToColumns({ coordinates, startsAt, ...texts }: EventDetails): DetailColumns {
  return { ...texts, ...coordinates, startsAt: new Date(startsAt) };
}

function isAttendedBy(userId: string): RawBuilder<boolean> {
  return sql`EXISTS (SELECT FROM event_attendees WHERE event_id = events.id AND user_id = ${userId})`;
}

async function queryEvents(
  db: Database,
  viewerId: string,
  condition: RawBuilder<SqlBool>,
): Promise<CommunityEvent[]> {
  // Sorting first, behind OFFSET 0, leaves the visibility check to the rows of one page.
  const candidates = db
    .selectFrom('events')
    .selectAll()
    .where(condition)
    .orderBy('startsAt')
    .orderBy('id')
    .offset(0);
  const rows = await db
    .selectFrom(candidates.as('events'))
    .innerJoin('users', 'users.id', 'events.creatorId')
    .select(['events.id', 'title', 'startsAt', 'placeName', 'lat', 'lng', 'background'])
    .select(['attendeeCount', 'isCancelled', 'events.hidden'])
    .select([selectUserSummary().as('creator'), isAttendedBy(viewerId).as('isAttending')])
    .where(
      isVisibleTo(viewerId, {
        userIdColumn: 'events.creatorId',
        scope: 'identity',
        hiddenColumn: 'events.hidden',
      }),
    )
    .orderBy('startsAt')
    .orderBy('events.id')
    .limit(PAGE_QUERY_LIMIT)
    .execute();
  return rows.map(({ lat, lng, startsAt, ...row }) => ({
    ...row,
    startsAt: startsAt.toISOString(),
    coordinates: { lat, lng },
  }));
}

async function queryEventPage(
  db: Database,
  { viewerId, startsAfter, cursor }: EventRange,
  condition: RawBuilder<SqlBool>,
): Promise<Page<CommunityEvent>> {
  const conditions = [condition, sql`starts_at > ${startsAfter}`];
  if (cursor) {
    const [startsAtMs, id] = cursor.split('_');
    conditions.push(sql`(starts_at, id) > (${new Date(Number(startsAtMs))}, ${id})`);
  }
  const events = await queryEvents(db, viewerId, sql`${sql.join(conditions, sql` AND `)}`);
  return buildPage(events, event => `${Date.parse(event.startsAt)}_${event.id}`);
}

export function listEventsWithin(
  db: Database,
  range: EventRange,
  { origin, radiusKm }: { origin: Coordinates; radiusKm: number },
): Promise<Page<CommunityEvent>> {
  const isInRadius = isWithinRadius('events.unitVector', origin, radiusKm);
  return queryEventPage(db, range, sql`NOT is_cancelled AND ${isInRadius}`);
}

export function listAttendedEvents(db: Database, range: EventRange): Promise<Page<CommunityEvent>> {
  return queryEventPage(db, range, isAttendedBy(range.viewerId));
}

export async function findEvent(
  db: Database,
  viewerId: string,
  eventId: string,
): Promise<CommunityEvent | undefined> {
  const [event] = await queryEvents(db, viewerId, sql`events.id = ${eventId}`);
  return event;
}

export async function lockEvent(transaction: Database, eventId: string): Promise<void> {
  await transaction
    .selectFrom('events')
    .select('id')
    .where('id', '=', eventId)
    .forNoKeyUpdate()
    .execute();
}

export async function insertEvent(
  db: Database,
  { id, creatorId }: { id: string; creatorId: string },
  details: EventDetails,
): Promise<void> {
  await db
    .insertInto('events')
    .values({ id, creatorId, ...convertToColumns(details) })
    .execute();
}

export async function updateEventDetails(
  db: Database,
  eventId: string,
  details: EventDetails,
): Promise<void> {
  await db.updateTable('events').set(convertToColumns(details)).where('id', '=', eventId).execute();
}

export async function updateEventFlags(
  db: Database,
  eventId: string,
  flags: { isCancelled?: boolean; hidden?: boolean },
): Promise<void> {
  await db.updateTable('events').set(flags).where('id', '=', eventId).execute();
}

export async function deleteEventsBefore(db: Database, cutoff: Date): Promise<void> {
  await db.deleteFrom('events').where('startsAt', '<', cutoff).execute();
}

export async function insertAttendee(db: Database, eventId: string, userId: string): Promise<void> {
  await db
    .insertInto('eventAttendees')
    .values({ eventId, userId })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function deleteAttendee(db: Database, eventId: string, userId: string): Promise<void> {
  await db
    .deleteFrom('eventAttendees')
    .where('eventId', '=', eventId)
    .where('userId', '=', userId)
    .execute();
}

export async function listAttendees(
  db: Database,
  viewerId: string,
  eventId: string,
  cursor: string | undefined,
): Promise<Page<UserSummary>> {
  const query = db
    .selectFrom('eventAttendees')
    .innerJoin('users', 'users.id', 'eventAttendees.userId')
    .select(selectUserSummary().as('user'))
    .where('eventId', '=', eventId)
    .where(isVisibleTo(viewerId, { userIdColumn: 'eventAttendees.userId', scope: 'identity' }))
    .orderBy('eventAttendees.userId')
    .limit(PAGE_QUERY_LIMIT);
  const rows = await (cursor ? query.where('eventAttendees.userId', '>', cursor) : query).execute();
  return buildPage(
    rows.map(row => row.user),
    user => user.id,
  );
}
