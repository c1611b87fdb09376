import { sql, type SelectQueryBuilder } from 'kysely';

import {
  NEARBY_MAX_RESULTS,
  type Coordinates,
  type NearbyMember,
  type OwnLocation,
  type Region,
  type UserSummary,
} from '@diwan/contract';

import { isVisibleTo, type Database } from '../../core';
import type { Tables } from '../../database/schema';
import { selectUserSummary } from '../users';
import { selectUnitVector } from './sphere';
import type { NearbyTables } from './tables';

export interface Viewer {
  viewerId: string;
  /** A location that was last refreshed before this time has expired. */
  cutoff: Date;
}

export async function findOwnLocation(
  db: Database,
  { viewerId, cutoff }: Viewer,
): Promise<OwnLocation> {
  const { lat, lng, version } = await db
    .selectFrom('users')
    .leftJoin('locations', join =>
      join.onRef('locations.userId', '=', 'users.id').on('locations.updatedAt', '>=', cutoff),
    )
    .leftJoin('locationVersions', 'locationVersions.userId', 'users.id')
    .select(['lat', 'lng', 'locationVersions.version'])
    .where('users.id', '=', viewerId)
    .executeTakeFirstOrThrow();
  return { cell: lat === null || lng === null ? null : { lat, lng }, version: version ?? 0 };
}

export async function upsertLocation(
  db: Database,
  location: NearbyTables['locations'],
): Promise<void> {
  await db
    .insertInto('locations')
    .values(location)
    .onConflict(conflict => conflict.column('userId').doUpdateSet(location))
    .execute();
}

/** Resolves to the new version. */
export async function deleteLocation(transaction: Database, userId: string): Promise<number> {
  await transaction.deleteFrom('locations').where('userId', '=', userId).execute();
  const { version } = await transaction
    .insertInto('locationVersions')
    .values({ userId, version: 1 })
    .onConflict(conflict =>
      conflict.column('userId').doUpdateSet({ version: sql`location_versions.version + 1` }),
    )
    .returning('version')
    .executeTakeFirstOrThrow();
  return version;
}

export async function deleteLocationsBefore(db: Database, cutoff: Date): Promise<void> {
  await db.deleteFrom('locations').where('updatedAt', '<', cutoff).execute();
}

function selectVisibleLocations(
  db: Database,
  { viewerId, cutoff }: Viewer,
): SelectQueryBuilder<Tables, 'locations' | 'users', { user: UserSummary }> {
  return db
    .selectFrom('locations')
    .innerJoin('users', 'users.id', 'locations.userId')
    .select(selectUserSummary().as('user'))
    .where('locations.userId', '<>', viewerId)
    .where('locations.updatedAt', '>=', cutoff)
    .where(isVisibleTo(viewerId, { userIdColumn: 'locations.userId', scope: 'profile' }))
    .limit(NEARBY_MAX_RESULTS);
}

/** Has no radius: the index scan then stops at the cap, in a crowded city as in an empty one. */
export async function listNearestMembers(
  db: Database,
  viewer: Viewer,
  origin: Coordinates,
): Promise<NearbyMember[]> {
  const rows = await selectVisibleLocations(db, viewer)
    .select(['lat', 'lng'])
    .orderBy(sql`compute_unit_vector(lat, lng) <-> ${selectUnitVector(origin)}`)
    .execute();
  return rows.map(({ user, lat, lng }) => ({ user, cell: { lat, lng } }));
}

export async function listRegionMembers(
  db: Database,
  viewer: Viewer,
  region: Region,
): Promise<UserSummary[]> {
  const rows = await selectVisibleLocations(db, viewer)
    .where('users.region', '=', region)
    .orderBy('locations.updatedAt', 'desc')
    .execute();
  return rows.map(row => row.user);
}
