import { sql, type Insertable, type Selectable, type Updateable } from 'kysely';

import type { RoomMessage } from '@diwan/contract';

import { isVisibleTo, PAGE_QUERY_LIMIT, type Database } from '../../../core';
import { selectUserSummary } from '../../users';
import type { RoomsTables } from '../tables';

type MessagesTable = RoomsTables['roomMessages'];

interface MessageFilter {
  roomId?: string;
  messageId?: string;
  authorId?: string;
  beforeId?: string;
}

/** Newest first. The caller checks that `viewerId` may read the room. */
export async function listVisibleMessages(
  db: Database,
  viewerId: string,
  { roomId, messageId, beforeId }: Omit<MessageFilter, 'authorId'>,
): Promise<RoomMessage[]> {
  let query = db
    .selectFrom('roomMessages')
    .innerJoin('users', 'users.id', 'roomMessages.authorId')
    .select(['roomMessages.id', 'roomId', 'text', 'roomMessages.createdAt'])
    .select(selectUserSummary().as('author'))
    .where('deleted', '=', false)
    .where(
      isVisibleTo(viewerId, {
        userIdColumn: 'roomMessages.authorId',
        scope: 'identity',
        hiddenColumn: 'roomMessages.hidden',
      }),
    )
    .orderBy('roomMessages.id', 'desc')
    .limit(PAGE_QUERY_LIMIT);
  if (roomId) query = query.where('roomId', '=', roomId);
  if (messageId) query = query.where('roomMessages.id', '=', messageId);
  if (beforeId) query = query.where('roomMessages.id', '<', beforeId);

  const rows = await query.execute();
  return rows.map(row => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

export type MessageRow = Selectable<MessagesTable> & { version: number };

/** Newest first, including deleted and hidden lines, each with its room's version. */
export function listMessageRows(
  db: Database,
  { roomId, messageId, authorId }: Omit<MessageFilter, 'beforeId'>,
  limit: number,
): Promise<MessageRow[]> {
  let query = db
    .selectFrom('roomMessages')
    .selectAll()
    .select(sql<number>`(SELECT version FROM rooms WHERE id = room_id)`.as('version'))
    .orderBy('id', 'desc')
    .limit(limit);
  if (roomId) query = query.where('roomId', '=', roomId);
  if (messageId) query = query.where('id', '=', messageId);
  if (authorId) query = query.where('authorId', '=', authorId);
  return query.execute();
}

export async function insertMessage(
  db: Database,
  message: Insertable<MessagesTable>,
): Promise<void> {
  await db.insertInto('roomMessages').values(message).execute();
}

export async function updateMessage(
  db: Database,
  messageId: string,
  changes: Updateable<MessagesTable>,
): Promise<void> {
  await db.updateTable('roomMessages').set(changes).where('id', '=', messageId).execute();
}
