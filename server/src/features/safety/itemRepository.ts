import { sql, type Insertable, type Selectable } from 'kysely';

import type { ReviewItem } from '@diwan/contract';

import { createId, PAGE_QUERY_LIMIT, type Database } from '../../core';
import { selectReviewMember } from './memberRepository';
import type { SafetyTables } from './tables';

type ItemsTable = SafetyTables['reviewItems'];
export type ItemRow = Selectable<ItemsTable>;

export type QueueRow = ItemRow & Pick<ReviewItem, 'author' | 'reasonCounts' | 'attachmentGroups'>;

/** Keeps a queue page small when many members report one person. */
const MAX_ATTACHMENT_GROUPS = 10;
const DEQUEUED_FIELDS = { queueId: null, text: '', mediaIds: [] };

/** Locks the row. An item that is already in the queue keeps its position. */
export function enqueueItem(
  transaction: Database,
  item: Omit<Insertable<ItemsTable>, 'id' | 'queueId'>,
): Promise<ItemRow> {
  return transaction
    .insertInto('reviewItems')
    .values({ ...item, id: createId(), queueId: createId() })
    .onConflict(conflict =>
      conflict.columns(['targetType', 'targetId']).doUpdateSet({
        text: item.text,
        mediaIds: item.mediaIds,
        queueId: sql`coalesce(review_items.queue_id, excluded.queue_id)`,
        queuedAt: sql`CASE WHEN review_items.queue_id IS NULL THEN excluded.queued_at ELSE review_items.queued_at END`,
      }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function findItem(db: Database, itemId: string): Promise<ItemRow | undefined> {
  return db.selectFrom('reviewItems').selectAll().where('id', '=', itemId).executeTakeFirst();
}

/** Resolves to undefined unless this call is the one that takes the item out of the queue. */
export function dequeueItem(transaction: Database, itemId: string): Promise<ItemRow | undefined> {
  return transaction
    .updateTable('reviewItems')
    .set(DEQUEUED_FIELDS)
    .where('id', '=', itemId)
    .where('queueId', 'is not', null)
    .returningAll()
    .executeTakeFirst();
}

/** A hidden item stays, since only a review can restore it. */
export async function dequeueItemsWithoutReports(db: Database): Promise<void> {
  await db
    .updateTable('reviewItems')
    .set(DEQUEUED_FIELDS)
    .where('queueId', 'is not', null)
    .where('isHidden', '=', false)
    .where(
      sql<boolean>`NOT EXISTS (SELECT FROM reports WHERE item_id = review_items.id AND state = 'open')`,
    )
    .execute();
}

export async function updateItemHidden(
  db: Database,
  itemId: string,
  isHidden: boolean,
): Promise<void> {
  await db.updateTable('reviewItems').set({ isHidden }).where('id', '=', itemId).execute();
}

export function listQueueRows(db: Database, staffId: string, cursor?: string): Promise<QueueRow[]> {
  const query = db
    .selectFrom('reviewItems')
    .innerJoin('users', 'users.id', 'reviewItems.authorId')
    .selectAll('reviewItems')
    .select([
      selectReviewMember().as('author'),
      sql<ReviewItem['reasonCounts']>`(
        SELECT coalesce(json_agg(counted ORDER BY count DESC, reason), '[]')
        FROM (
          SELECT reason, count(*) FROM reports
          WHERE item_id = review_items.id AND state = 'open' GROUP BY reason
        ) counted
      )`.as('reasonCounts'),
      sql<ReviewItem['attachmentGroups']>`to_json(ARRAY(
        SELECT attachments FROM reports
        WHERE item_id = review_items.id AND attachments IS NOT NULL
        ORDER BY id LIMIT ${MAX_ATTACHMENT_GROUPS}
      ))`.as('attachmentGroups'),
    ])
    .where('queueId', 'is not', null)
    .where('authorId', '<>', staffId)
    .where('users.status', '<>', 'deleted')
    .orderBy('queueId')
    .limit(PAGE_QUERY_LIMIT);
  return (cursor ? query.where('queueId', '>', cursor) : query).execute();
}
