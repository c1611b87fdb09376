import {
  computeDistanceKm,
  encodeGeohash,
  LOCATION_LIFETIME_DAYS,
  LOCATION_MOVE_RATE_LIMIT,
  snapToCell,
  type LocationUpload,
  type NearbyMember,
  type OwnLocation,
  type Region,
  type UserSummary,
} from '@diwan/contract';

import { AppError, type ServerContext } from '../../core';
import { lockUser } from '../users';
import {
  deleteLocation,
  deleteLocationsBefore,
  findOwnLocation,
  listNearestMembers,
  listRegionMembers,
  upsertLocation,
  type Viewer,
} from './repository';

const LOCATION_LIFETIME_MS = LOCATION_LIFETIME_DAYS * 86_400_000;
/** Coarse on purpose: the database should not record the minute at which a member was in a cell. */
const UPDATE_TIME_RESOLUTION_MS = 3_600_000;

function getExpiryCutoff(context: ServerContext): Date {
  return new Date(context.clock.getNow().getTime() - LOCATION_LIFETIME_MS);
}

function getViewer(context: ServerContext, viewerId: string): Viewer {
  return { viewerId, cutoff: getExpiryCutoff(context) };
}

export function getOwnLocation(context: ServerContext, userId: string): Promise<OwnLocation> {
  return findOwnLocation(context.db, getViewer(context, userId));
}

export function setLocation(
  context: ServerContext,
  userId: string,
  upload: LocationUpload,
): Promise<OwnLocation> {
  const cell = snapToCell(upload.cell);
  const geohash = encodeGeohash(cell);
  const nowMs = context.clock.getNow().getTime();
  const updatedAt = new Date(nowMs - (nowMs % UPDATE_TIME_RESOLUTION_MS));

  return context.db.transaction().execute(async transaction => {
    await lockUser(transaction, userId);
    const { cell: storedCell, version } = await findOwnLocation(
      transaction,
      getViewer(context, userId),
    );
    if (upload.version !== version) {
      throw new AppError('LOCATION_OUTDATED', `version is ${upload.version}, expected ${version}`);
    }
    if (!storedCell || encodeGeohash(storedCell) !== geohash) {
      await context.rateLimiter.consume(LOCATION_MOVE_RATE_LIMIT, userId);
    }
    await upsertLocation(transaction, { userId, geohash, ...cell, updatedAt });
    return { cell, version };
  });
}

export function hideLocation(context: ServerContext, userId: string): Promise<OwnLocation> {
  return context.db.transaction().execute(async transaction => {
    await lockUser(transaction, userId);
    return { cell: null, version: await deleteLocation(transaction, userId) };
  });
}

export async function getNearbyMembers(
  context: ServerContext,
  viewerId: string,
  radiusKm: number,
): Promise<NearbyMember[]> {
  const { cell } = await getOwnLocation(context, viewerId);
  if (!cell) throw new AppError('LOCATION_REQUIRED', 'Only a visible member can list others');
  const members = await listNearestMembers(context.db, getViewer(context, viewerId), cell);
  return members.filter(member => computeDistanceKm(cell, member.cell) <= radiusKm);
}

export function getRegionMembers(
  context: ServerContext,
  viewerId: string,
  region: Region,
): Promise<UserSummary[]> {
  return listRegionMembers(context.db, getViewer(context, viewerId), region);
}

export function purgeExpiredLocations(context: ServerContext): Promise<void> {
  return deleteLocationsBefore(context.db, getExpiryCutoff(context));
}
