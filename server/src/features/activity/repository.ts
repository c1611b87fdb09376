import type { Insertable, SelectQueryBuilder } from 'kysely';

import {
  MAX_UNREAD_ACTIVITY_COUNT,
  type Activity,
  type ActivityType,
  type Page,
} from '@diwan/contract';

import { buildPage, isVisibleTo, PAGE_QUERY_LIMIT, type Database } from '../../core';
import type { Tables } from '../../database/schema';
import { selectUserSummary } from '../users';
import type { ActivityTables } from './tables';

export interface ActivityFilter {
  type?: ActivityType;
  actorId?: string;
  resourceId: string;
}

export interface Inbox {
  recipientId: string;
  /** Activities from before this time have expired. */
  since: Date;
}

/**
 * Resolves to the recipients of the rows written. An action that is already stored moves to the
 * top when `isRepeatable`, and is otherwise left as it is.
 */
export async function insertActivities(
  db: Database,
  activities: Insertable<ActivityTables['activities']>[],
  isRepeatable: boolean,
): Promise<string[]> {
  const rows = await db
    .insertInto('activities')
    .values(activities)
    .onConflict(conflict => {
      const target = conflict.constraint('activities_action_unique');
      if (!isRepeatable) return target.doNothing();
      return target.doUpdateSet(({ ref }) => ({
        id: ref('excluded.id'),
        createdAt: ref('excluded.createdAt'),
        isRead: ref('excluded.isRead'),
        isWithdrawn: false,
      }));
    })
    .returning('recipientId')
    .execute();
  return rows.map(row => row.recipientId);
}

/** Resolves to the recipients of the rows that changed. */
export async function setWithdrawn(
  db: Database,
  filter: ActivityFilter & { recipientId?: string },
  isWithdrawn: boolean,
): Promise<string[]> {
  const rows = await db
    .updateTable('activities')
    .set({ isWithdrawn })
    .where(({ and }) => and({ ...filter, isWithdrawn: !isWithdrawn }))
    .returning('recipientId')
    .execute();
  return rows.map(row => row.recipientId);
}

/**
 * With `actorId` the action was undone: its activity is hidden, and returns silently if the action
 * is done again. Without it the resource is gone, and so are the rows. Resolves to the recipients.
 */
export async function deleteActivities(db: Database, filter: ActivityFilter): Promise<string[]> {
  if (filter.actorId) return setWithdrawn(db, filter, true);
  const rows = await db
    .deleteFrom('activities')
    .where(({ and }) => and(filter))
    .returning('recipientId')
    .execute();
  return rows.map(row => row.recipientId);
}

export async function deleteActivitiesBefore(db: Database, time: Date): Promise<void> {
  await db.deleteFrom('activities').where('createdAt', '<', time).execute();
}

export async function deleteActivitiesBetween(db: Database, userIds: string[]): Promise<void> {
  await db
    .deleteFrom('activities')
    .where('recipientId', 'in', userIds)
    .where('actorId', 'in', userIds)
    .execute();
}

function selectInbox(db: Database, inbox: Inbox): SelectQueryBuilder<Tables, 'activities', object> {
  return db
    .selectFrom('activities')
    .where('recipientId', '=', inbox.recipientId)
    .where('activities.createdAt', '>=', inbox.since)
    .where('isWithdrawn', '=', false)
    .where(
      isVisibleTo(inbox.recipientId, { userIdColumn: 'activities.actorId', scope: 'identity' }),
    )
    .orderBy('activities.id', 'desc');
}

export async function listActivities(
  db: Database,
  inbox: Inbox,
  cursor: string | undefined,
): Promise<Page<Activity>> {
  const query = selectInbox(db, inbox)
    .innerJoin('users', 'users.id', 'activities.actorId')
    .select(['activities.id', 'type', 'resourceId', 'isRead', 'activities.createdAt'])
    .select(selectUserSummary().as('actor'))
    .limit(PAGE_QUERY_LIMIT);
  const rows = await (cursor ? query.where('activities.id', '<', cursor) : query).execute();
  const activities = rows.map(row => ({ ...row, createdAt: row.createdAt.toISOString() }));
  return buildPage(activities, activity => activity.id);
}

export async function countUnreadActivities(db: Database, inbox: Inbox): Promise<number> {
  const rows = await selectInbox(db, inbox)
    .select('activities.id')
    .where('isRead', '=', false)
    .limit(MAX_UNREAD_ACTIVITY_COUNT)
    .execute();
  return rows.length;
}

export async function markActivitiesRead(
  db: Database,
  recipientId: string,
  newestId: string,
): Promise<void> {
  await db
    .updateTable('activities')
    .set({ isRead: true })
    .where('recipientId', '=', recipientId)
    .where('isRead', '=', false)
    .where('id', '<=', newestId)
    .execute();
}

/** The next `limit` followers of the room's owner, or none once the room is not live and open. */
export async function listRoomOwnerFollowerIds(
  db: Database,
  { roomId, afterId, limit }: { roomId: string; afterId: string | undefined; limit: number },
): Promise<string[]> {
  const query = db
    .selectFrom('rooms')
    .innerJoin('follows', 'follows.followeeId', 'rooms.ownerId')
    .select('followerId')
    .where('rooms.id', '=', roomId)
    .where('rooms.state', '=', 'live')
    .where('rooms.access', '=', 'open')
    .orderBy('followerId')
    .limit(limit);
  const rows = await (afterId ? query.where('followerId', '>', afterId) : query).execute();
  return rows.map(row => row.followerId);
}
