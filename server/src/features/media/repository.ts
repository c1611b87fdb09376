import { sql, type Insertable, type RawBuilder, type Selectable } from 'kysely';

import type { Media, MediaPurpose } from '@diwan/contract';

import type { Database } from '../../core';
import type { AccountTables } from '../../database/accountTables';

type MediaTable = AccountTables['media'];

export interface MediaClaim {
  ownerId: string;
  purpose: MediaPurpose;
  mediaIds: string[];
}

/** Builds a `Media` in SQL from the `media` row aliased as `tableName`. */
export function selectMedia(tableName = 'media'): RawBuilder<Media> {
  const media = sql.table(tableName);
  return sql<Media>`json_build_object(
    'id', ${media}.id,
    'url', '/media/' || ${media}.id,
    'width', ${media}.width,
    'height', ${media}.height,
    'placeholderColor', ${media}.placeholder_color
  )`;
}

export async function insertMedia(db: Database, media: Insertable<MediaTable>): Promise<void> {
  await db.insertInto('media').values(media).execute();
}

export function findMedia(
  db: Database,
  mediaId: string,
): Promise<
  | (Pick<Selectable<MediaTable>, 'ownerId' | 'purpose' | 'isAttached'> & { media: Media })
  | undefined
> {
  return db
    .selectFrom('media')
    .select(['ownerId', 'purpose', 'isAttached', selectMedia().as('media')])
    .where('id', '=', mediaId)
    .executeTakeFirst();
}

/** Resolves to the number of uploads that it marked. */
export async function markMediaAttached(
  db: Database,
  { ownerId, purpose, mediaIds }: MediaClaim,
): Promise<number> {
  const { numUpdatedRows } = await db
    .updateTable('media')
    .set({ isAttached: true })
    .where('id', 'in', mediaIds)
    .where('ownerId', '=', ownerId)
    .where('purpose', '=', purpose)
    .where('isAttached', '=', false)
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
}

export async function deleteMediaRows(db: Database, mediaIds: string[]): Promise<void> {
  await db
    .deleteFrom('media')
    .where('id', '=', sql<string>`ANY(${mediaIds})`)
    .execute();
}

export async function lockUnattachedMediaIds(db: Database, createdBefore: Date): Promise<string[]> {
  const rows = await db
    .selectFrom('media')
    .select('id')
    .where('isAttached', '=', false)
    .where('createdAt', '<', createdBefore)
    .forUpdate()
    .execute();
  return rows.map(row => row.id);
}
