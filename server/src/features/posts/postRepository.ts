import { sql, type Insertable, type RawBuilder, type SqlBool } from 'kysely';

import type { Media, Post, PostCounts } from '@diwan/contract';

import { isVisibleTo, PAGE_QUERY_LIMIT, type Database } from '../../core';
import { selectMedia } from '../media';
import { selectUserSummary } from '../users';
import { MAX_ID, selectRecentAuthors } from './followedAuthors';
import type { PostsTables } from './tables';

/** What a report keeps of a post, a comment or a story. */
export interface ReportableContent {
  authorId: string;
  text: string;
  mediaIds: string[];
}

export function isPostVisibleTo(viewerId: string): RawBuilder<SqlBool> {
  return isVisibleTo(viewerId, {
    userIdColumn: 'posts.authorId',
    scope: 'profile',
    hiddenColumn: 'posts.hidden',
  });
}

/** Reads a page of the posts that match `condition`, which is responsible for visibility. */
async function queryPosts(
  db: Database,
  viewerId: string,
  condition: RawBuilder<SqlBool>,
): Promise<Post[]> {
  const rows = await db
    .selectFrom('posts')
    .innerJoin('users', 'users.id', 'posts.authorId')
    .select([
      'posts.id',
      'posts.text',
      'posts.likeCount',
      'posts.commentCount',
      'posts.hidden',
      'posts.createdAt',
      selectUserSummary().as('author'),
      sql<Media[]>`(
        SELECT coalesce(json_agg(${selectMedia()} ORDER BY position), '[]')
        FROM post_photos JOIN media ON media.id = media_id WHERE post_id = posts.id
      )`.as('photos'),
      // With EXISTS, the planner may load every like of the viewer into a hash table.
      sql<boolean>`(SELECT id FROM likes WHERE user_id = ${viewerId} AND post_id = posts.id) IS NOT NULL`.as(
        'isLiked',
      ),
    ])
    .where(condition)
    .orderBy('posts.id', 'desc')
    .limit(PAGE_QUERY_LIMIT)
    .execute();
  return rows.map(row => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

/** Merges the newest posts of `authorIds`, a query of one column that is responsible for visibility. */
function listPostsByAuthors(
  db: Database,
  viewerId: string,
  authorIds: RawBuilder<unknown>,
  cursor: string,
): Promise<Post[]> {
  const limit = sql.lit(PAGE_QUERY_LIMIT);
  return queryPosts(
    db,
    viewerId,
    sql`posts.id = ANY (ARRAY(
      SELECT candidate.id
      FROM (${authorIds}) author (id), LATERAL (
        SELECT id FROM posts
        WHERE author_id = author.id AND id < ${cursor} AND (NOT hidden OR author_id = ${viewerId})
        ORDER BY id DESC LIMIT ${limit}
      ) candidate
      ORDER BY candidate.id DESC LIMIT ${limit}
    ))`,
  );
}

/** A page can hold posts only by the viewer and by the page of authors who posted most recently. */
export function listFeedPosts(db: Database, viewerId: string, cursor = MAX_ID): Promise<Post[]> {
  const recentAuthors = selectRecentAuthors({
    viewerId,
    table: 'posts',
    condition: sql`item.id < ${cursor}`,
  });
  const authorIds = sql`SELECT author_id FROM (${recentAuthors}) followed UNION ALL SELECT ${viewerId}::uuid`;
  return listPostsByAuthors(db, viewerId, authorIds, cursor);
}

/** The caller checks that the viewer may see the author's profile. */
export function listAuthorPosts(
  db: Database,
  viewerId: string,
  authorId: string,
  cursor = MAX_ID,
): Promise<Post[]> {
  return listPostsByAuthors(db, viewerId, sql`SELECT ${authorId}::uuid`, cursor);
}

export async function findPost(
  db: Database,
  viewerId: string,
  postId: string,
): Promise<Post | undefined> {
  const [post] = await queryPosts(
    db,
    viewerId,
    sql`posts.id = ${postId} AND ${isPostVisibleTo(viewerId)}`,
  );
  return post;
}

export function listVisiblePosts(
  db: Database,
  viewerId: string,
  postIds: string[],
): Promise<{ id: string; authorId: string }[]> {
  return db
    .selectFrom('posts')
    .select(['id', 'authorId'])
    .where('id', '=', sql<string>`ANY(${postIds})`)
    .where(isPostVisibleTo(viewerId))
    .execute();
}

export async function listVisibleAuthorIds(
  db: Database,
  viewerId: string,
  authorIds: string[],
): Promise<string[]> {
  const rows = await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', sql<string>`ANY(${authorIds})`)
    .where(isVisibleTo(viewerId, { userIdColumn: 'users.id', scope: 'profile' }))
    .execute();
  return rows.map(row => row.id);
}

export async function canReadPostPhoto(
  db: Database,
  viewerId: string,
  mediaId: string,
): Promise<boolean> {
  const row = await db
    .selectFrom('postPhotos')
    .innerJoin('posts', 'posts.id', 'postPhotos.postId')
    .select('posts.id')
    .where('mediaId', '=', mediaId)
    .where(isPostVisibleTo(viewerId))
    .executeTakeFirst();
  return row !== undefined;
}

/**
 * Every write to a post's likes or comments takes this lock first. Their triggers update the post, so
 * the opposite order would deadlock with the post's deletion.
 */
export function lockPost(
  transaction: Database,
  postId: string,
): Promise<{ authorId: string } | undefined> {
  return transaction
    .selectFrom('posts')
    .select('authorId')
    .where('id', '=', postId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export function findPostCounts(db: Database, postId: string): Promise<PostCounts | undefined> {
  return db
    .selectFrom('posts')
    .select(['likeCount', 'commentCount'])
    .where('id', '=', postId)
    .executeTakeFirst();
}

export async function insertPost(
  transaction: Database,
  post: Insertable<PostsTables['posts']>,
  mediaIds: string[],
): Promise<void> {
  await transaction.insertInto('posts').values(post).execute();
  if (mediaIds.length === 0) return;
  await transaction
    .insertInto('postPhotos')
    .values(mediaIds.map((mediaId, position) => ({ postId: post.id, position, mediaId })))
    .execute();
}

/** Resolves to the ids of the post's photos. */
export async function deletePostRow(transaction: Database, postId: string): Promise<string[]> {
  const photos = await transaction
    .deleteFrom('postPhotos')
    .where('postId', '=', postId)
    .returning('mediaId')
    .execute();
  await transaction.deleteFrom('posts').where('id', '=', postId).execute();
  return photos.map(photo => photo.mediaId);
}

/** Resolves to undefined when nothing changed. */
export function updatePostHidden(
  db: Database,
  postId: string,
  hidden: boolean,
): Promise<{ authorId: string } | undefined> {
  return db
    .updateTable('posts')
    .set({ hidden })
    .where('id', '=', postId)
    .where('hidden', '<>', hidden)
    .returning('authorId')
    .executeTakeFirst();
}
