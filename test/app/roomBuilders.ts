import { randomUUID } from 'node:crypto';

import { SEAT_COUNT } from '@diwan/contract';

import { buildUser } from './builders';

export const ROOM_ID = '0194c1f0-0000-7000-8000-000000000001';

export function buildSeat(index: number, user?, speakerFields = {}) {
  const speaker = user
    ? {
        user,
        isSelfMuted: true,
        isForceMuted: false,
        isCameraOn: false,
        isConnected: true,
        ...speakerFields,
      }
    : null;
  return { index, isLocked: false, speaker };
}

export function buildRoomMessage(text: string, author = buildUser({ displayName: 'Lorîn' })) {
  return { id: randomUUID(), roomId: ROOM_ID, author, text, createdAt: new Date().toISOString() };
}

/** The first of `speakers` owns the room. */
export function buildSnapshot({ speakers = [buildUser()], details = {}, ...fields } = {}) {
  return {
    version: 1,
    details: {
      id: ROOM_ID,
      title: 'Şevbêrk',
      background: 'newroz',
      access: 'open',
      cameraAllowed: false,
      audioMode: 'speech',
      owner: speakers[0],
      moderatorIds: [],
      notice: null,
      createdAt: new Date().toISOString(),
      ...details,
    },
    seats: Array.from({ length: SEAT_COUNT }, (_, index) => buildSeat(index, speakers[index])),
    watchState: null,
    audience: { listenerCount: 0, listenerPreview: [] },
    viewer: { hasSeatRequest: false, seatInvitation: null },
    seatRequests: [],
    messages: [],
    blockedUserIds: [],
    ...fields,
  };
}
