import { sql, type Insertable, type RawBuilder, type SqlBool } from 'kysely';

import type { PostComment } from '@diwan/contract';

import { isVisibleTo, PAGE_QUERY_LIMIT, type Database } from '../../core';
import { selectUserSummary } from '../users';
import { MAX_ID } from './followedAuthors';
import type { PostsTables } from './tables';

/** The caller checks that the viewer may see the post. */
async function queryComments(
  db: Database,
  viewerId: string,
  condition: RawBuilder<SqlBool>,
): Promise<PostComment[]> {
  const rows = await db
    .selectFrom('comments')
    .innerJoin('users', 'users.id', 'comments.authorId')
    .select([
      'comments.id',
      'comments.postId',
      'comments.text',
      'comments.hidden',
      'comments.createdAt',
      selectUserSummary().as('author'),
    ])
    .where(condition)
    .where(
      isVisibleTo(viewerId, {
        userIdColumn: 'comments.authorId',
        scope: 'identity',
        hiddenColumn: 'comments.hidden',
      }),
    )
    .orderBy('comments.id', 'desc')
    .limit(PAGE_QUERY_LIMIT)
    .execute();
  return rows.map(row => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

export function listPostComments(
  db: Database,
  viewerId: string,
  postId: string,
  cursor = MAX_ID,
): Promise<PostComment[]> {
  return queryComments(db, viewerId, sql`comments.post_id = ${postId} AND comments.id < ${cursor}`);
}

export async function findComment(
  db: Database,
  viewerId: string,
  commentId: string,
): Promise<PostComment | undefined> {
  const [comment] = await queryComments(db, viewerId, sql`comments.id = ${commentId}`);
  return comment;
}

export function findCommentRow(
  db: Database,
  commentId: string,
): Promise<{ postId: string; authorId: string } | undefined> {
  return db
    .selectFrom('comments')
    .select(['postId', 'authorId'])
    .where('id', '=', commentId)
    .executeTakeFirst();
}

export async function listCommentedPostIds(db: Database, authorId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('comments')
    .select('postId')
    .distinct()
    .where('authorId', '=', authorId)
    .execute();
  return rows.map(row => row.postId);
}

export async function hasCommented(
  db: Database,
  postId: string,
  authorId: string,
): Promise<boolean> {
  const row = await db
    .selectFrom('comments')
    .select('id')
    .where('postId', '=', postId)
    .where('authorId', '=', authorId)
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}

export async function insertComment(
  transaction: Database,
  comment: Insertable<PostsTables['comments']>,
): Promise<void> {
  await transaction.insertInto('comments').values(comment).execute();
}

export async function deleteCommentRow(transaction: Database, commentId: string): Promise<void> {
  await transaction.deleteFrom('comments').where('id', '=', commentId).execute();
}

export async function updateCommentHidden(
  transaction: Database,
  commentId: string,
  hidden: boolean,
): Promise<void> {
  await transaction.updateTable('comments').set({ hidden }).where('id', '=', commentId).execute();
}
