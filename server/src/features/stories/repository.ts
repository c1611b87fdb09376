import { sql, type Insertable, type RawBuilder, type SqlBool } from 'kysely';

import type { Media, Story, UserSummary } from '@diwan/contract';

import { isVisibleTo, type Database } from '../../core';
import { selectMedia } from '../media';
import { selectRecentAuthors } from '../posts';
import { selectUserSummary } from '../users';
import type { StoriesTables } from './tables';

export interface StoryReader {
  viewerId: string;
  now: Date;
}

export type AuthoredStory = Story & { author: UserSummary };

/** Oldest first. Expiry is decided here, so a story is unreadable before the purge removes it. */
async function queryStories(
  db: Database,
  { viewerId, now }: StoryReader,
  condition: RawBuilder<SqlBool>,
): Promise<AuthoredStory[]> {
  const rows = await db
    .selectFrom('stories')
    .innerJoin('users', 'users.id', 'stories.authorId')
    .select([
      'stories.id',
      'stories.text',
      'stories.colorIndex',
      'stories.hidden',
      'stories.createdAt',
      'stories.expiresAt',
      selectUserSummary().as('author'),
      sql<Media | null>`(SELECT ${selectMedia()} FROM media WHERE media.id = stories.media_id)`.as(
        'photo',
      ),
    ])
    .where(condition)
    .where('stories.expiresAt', '>', now)
    .where(
      isVisibleTo(viewerId, {
        userIdColumn: 'stories.authorId',
        scope: 'profile',
        hiddenColumn: 'stories.hidden',
      }),
    )
    .orderBy('stories.id')
    .execute();
  return rows.map(row => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
    expiresAt: row.expiresAt.toISOString(),
  }));
}

export async function listRecentStoryAuthors(
  db: Database,
  { viewerId, now }: StoryReader,
  cursor?: string,
): Promise<{ authorId: string; newestId: string }[]> {
  const query = selectRecentAuthors({
    viewerId,
    table: 'stories',
    condition: sql`item.expires_at > ${now}`,
    before: cursor,
  });
  return (await query.execute(db)).rows;
}

export function listStoriesByAuthors(
  db: Database,
  reader: StoryReader,
  authorIds: string[],
): Promise<AuthoredStory[]> {
  return queryStories(db, reader, sql`stories.author_id = ANY(${authorIds})`);
}

export async function findStory(
  db: Database,
  reader: StoryReader,
  storyId: string,
): Promise<AuthoredStory | undefined> {
  const [story] = await queryStories(db, reader, sql`stories.id = ${storyId}`);
  return story;
}

export async function canReadStoryPhoto(
  db: Database,
  reader: StoryReader,
  mediaId: string,
): Promise<boolean> {
  return (await queryStories(db, reader, sql`stories.media_id = ${mediaId}`)).length > 0;
}

export async function insertStory(
  transaction: Database,
  story: Insertable<StoriesTables['stories']>,
): Promise<void> {
  await transaction.insertInto('stories').values(story).execute();
}

export function deleteOwnStoryRow(
  transaction: Database,
  authorId: string,
  storyId: string,
): Promise<{ mediaId: string | null } | undefined> {
  return transaction
    .deleteFrom('stories')
    .where('id', '=', storyId)
    .where('authorId', '=', authorId)
    .returning('mediaId')
    .executeTakeFirst();
}

/** Resolves to the ids of their photos. */
export async function deleteExpiredStoryRows(transaction: Database, now: Date): Promise<string[]> {
  const rows = await transaction
    .deleteFrom('stories')
    .where('expiresAt', '<=', now)
    .returning('mediaId')
    .execute();
  return rows.flatMap(row => row.mediaId ?? []);
}

/** Resolves to undefined when nothing changed. */
export function updateStoryHidden(
  db: Database,
  storyId: string,
  hidden: boolean,
): Promise<{ authorId: string } | undefined> {
  return db
    .updateTable('stories')
    .set({ hidden })
    .where('id', '=', storyId)
    .where('hidden', '<>', hidden)
    .returning('authorId')
    .executeTakeFirst();
}
