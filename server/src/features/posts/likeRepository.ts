import type { PostLike } from '@diwan/contract';

import { createId, isVisibleTo, PAGE_QUERY_LIMIT, type Database } from '../../core';
import { selectUserSummary } from '../users';
import { MAX_ID } from './followedAuthors';

/** The caller checks that the viewer may see the post. */
export function listPostLikes(
  db: Database,
  viewerId: string,
  postId: string,
  cursor = MAX_ID,
): Promise<PostLike[]> {
  return db
    .selectFrom('likes')
    .innerJoin('users', 'users.id', 'likes.userId')
    .select(['likes.id', selectUserSummary().as('user')])
    .where('likes.postId', '=', postId)
    .where('likes.id', '<', cursor)
    .where(isVisibleTo(viewerId, { userIdColumn: 'likes.userId', scope: 'identity' }))
    .orderBy('likes.id', 'desc')
    .limit(PAGE_QUERY_LIMIT)
    .execute();
}

/** Resolves to false when the like already existed. */
export async function insertLike(
  transaction: Database,
  postId: string,
  userId: string,
): Promise<boolean> {
  const row = await transaction
    .insertInto('likes')
    .values({ id: createId(), postId, userId })
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return row !== undefined;
}

/** Resolves to false when there was no like. */
export async function deleteLike(
  transaction: Database,
  postId: string,
  userId: string,
): Promise<boolean> {
  const row = await transaction
    .deleteFrom('likes')
    .where('userId', '=', userId)
    .where('postId', '=', postId)
    .returning('id')
    .executeTakeFirst();
  return row !== undefined;
}
