import { sql, type RawBuilder } from 'kysely';

import { isVisibleTo, PAGE_QUERY_LIMIT, type Database } from '../../core';

interface RecentAuthorsQuery {
  viewerId: string;
  /** Has `id` and `hidden`, and an index on `(author_id, id)`. */
  table: 'posts' | 'stories';
  /** Restricts the table's rows, which it calls `item`. */
  condition: RawBuilder<unknown>;
  /** Leaves out the authors whose newest matching row has this id or a later one. */
  before?: string;
}

/** Sorts after every UUID, so it stands for "no cursor". */
export const MAX_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

/**
 * Selects `author_id` and `newest_id` for one page of the authors whom the viewer follows, by their
 * newest row. It costs one index probe per followed author, whatever the size of the table.
 */
export function selectRecentAuthors({
  viewerId,
  table,
  condition,
  before = MAX_ID,
}: RecentAuthorsQuery): RawBuilder<{ authorId: string; newestId: string }> {
  // OFFSET 0 stops the planner from checking visibility for every followed author before the sort.
  return sql`
    SELECT author_id, newest_id
    FROM (
      SELECT follows.followee_id AS author_id, newest.id AS newest_id
      FROM follows, LATERAL (
        SELECT item.id FROM ${sql.table(table)} item
        WHERE item.author_id = follows.followee_id AND NOT item.hidden AND ${condition}
        ORDER BY item.id DESC LIMIT 1
      ) newest
      WHERE follows.follower_id = ${viewerId} AND newest.id < ${before}
      ORDER BY newest.id DESC OFFSET 0
    ) author
    WHERE (SELECT ${isVisibleTo(viewerId, { userIdColumn: 'author.authorId', scope: 'profile' })})
    ORDER BY newest_id DESC LIMIT ${sql.lit(PAGE_QUERY_LIMIT)}`;
}

export async function listFollowerIds(db: Database, authorId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('follows')
    .select('followerId')
    .where('followeeId', '=', authorId)
    .execute();
  return rows.map(row => row.followerId);
}
