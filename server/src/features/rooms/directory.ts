import { z } from 'zod';

import {
  buildSearchKey,
  canModerateRoom,
  idSchema,
  REGIONS,
  type Listener,
  type Page,
  type RoomCard,
  type RoomDirectory,
  type UserSummary,
} from '@diwan/contract';

import { AppError, buildPage, type ServerContext } from '../../core';
import { assertHost, assertInRoom, getPresence } from './guards';
import { listListenerRows } from './repositories/audience';
import { listInvitations, listOpenRoomCards, listRegionalRooms } from './repositories/directory';
import { listBanRows } from './repositories/memberships';
import { findVisibleRoom, listLiveVoiceRoomIds, type ReportableRoom } from './repositories/rooms';

const CURSOR_SEPARATOR = '_';
const cursorSchema = z.tuple([z.coerce.number().pipe(z.int32()), idSchema]);

function parseRoomCursor(cursor: string): Pick<RoomCard, 'listenerCount' | 'id'> {
  const { data } = cursorSchema.safeParse(cursor.split(CURSOR_SEPARATOR));
  if (!data) throw new AppError('INVALID_INPUT', 'cursor must be a nextCursor of this list');
  return { listenerCount: data[0], id: data[1] };
}

export async function getDirectory(
  context: ServerContext,
  viewerId: string,
): Promise<RoomDirectory> {
  const [regionalRooms, invitations] = await Promise.all([
    listRegionalRooms(context.db),
    listInvitations(context.db, viewerId),
  ]);
  regionalRooms.sort((left, right) => REGIONS.indexOf(left.region) - REGIONS.indexOf(right.region));
  return { regionalRooms, invitations };
}

export async function listLiveRooms(
  context: ServerContext,
  viewerId: string,
  { search = '', cursor }: { search?: string; cursor?: string },
): Promise<Page<RoomCard>> {
  const searchKey = buildSearchKey(search);
  if (search.trim() && !searchKey) return { items: [], nextCursor: null };

  const after = cursor ? parseRoomCursor(cursor) : undefined;
  const cards = await listOpenRoomCards(context.db, viewerId, { searchKey, after });
  return buildPage(cards, card => [card.listenerCount, card.id].join(CURSOR_SEPARATOR));
}

/** The open live room that `ownerId` owns and has not left. */
export async function findHostedRoom(
  context: ServerContext,
  viewerId: string,
  ownerId: string,
): Promise<RoomCard | undefined> {
  const host = { ownerId, now: context.clock.getNow() };
  const [card] = await listOpenRoomCards(context.db, viewerId, { host });
  return card;
}

export function findReportableRoom(
  context: ServerContext,
  viewerId: string,
  roomId: string,
): Promise<ReportableRoom | undefined> {
  return findVisibleRoom(context.db, viewerId, roomId);
}

export function listLiveRoomIds(context: ServerContext): Promise<string[]> {
  return listLiveVoiceRoomIds(context.db);
}

export async function listListeners(
  context: ServerContext,
  viewerId: string,
  roomId: string,
  cursor: string | undefined,
): Promise<Page<Listener>> {
  const viewer = await getPresence(context.db, roomId, viewerId);
  assertInRoom(viewer);
  const includesHidden = canModerateRoom(viewer.role);
  const rows = await listListenerRows(context.db, { roomId, viewerId, includesHidden, cursor });
  return buildPage(rows, row => row.entryId);
}

export async function listBans(
  context: ServerContext,
  viewerId: string,
  roomId: string,
  cursor: string | undefined,
): Promise<Page<UserSummary>> {
  const viewer = await getPresence(context.db, roomId, viewerId);
  assertInRoom(viewer);
  assertHost(viewer);
  const page = buildPage(await listBanRows(context.db, viewerId, roomId, cursor), row => row.banId);
  return { ...page, items: page.items.map(row => row.user) };
}
