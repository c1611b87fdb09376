import { z } from 'zod';

import { defineCommand, idempotencyKeySchema, idSchema } from '../core';
import {
  REACTIONS,
  ROOM_EFFECTS,
  roomMessageSchema,
  roomMessageTextSchema,
  roomNoticeSchema,
  roomSettingsSchema,
  roomSnapshotSchema,
  seatIndexSchema,
} from './schemas';

const room = z.object({ roomId: idSchema });
const participant = room.extend({ userId: idSchema });
const seat = room.extend({ seatIndex: seatIndexSchema });

export const roomCommands = {
  /**
   * Enters a voice room and leaves any other. A repeat returns a fresh snapshot. With `isRejoin`,
   * it does not take the room back from another device and plays no entrance.
   */
  join: defineCommand({
    name: 'room.join',
    access: 'member',
    payload: room.extend({ isRejoin: z.boolean().default(false) }),
    response: roomSnapshotSchema,
    rateLimit: { name: 'roomJoin', points: 60, durationSeconds: 60 },
  }),
  leave: defineCommand({ name: 'room.leave', access: 'member', payload: room }),
  /** Whether the room would end if the caller left now. */
  previewLeave: defineCommand({
    name: 'room.previewLeave',
    access: 'member',
    payload: room,
    response: z.object({ willEndRoom: z.boolean() }),
  }),
  end: defineCommand({ name: 'room.end', access: 'member', payload: room }),
  updateSettings: defineCommand({
    name: 'room.updateSettings',
    access: 'activeMember',
    payload: room.extend({ changes: roomSettingsSchema.partial() }),
  }),
  setNotice: defineCommand({
    name: 'room.setNotice',
    access: 'activeMember',
    payload: room.extend({ notice: roomNoticeSchema.nullable() }),
  }),
  invite: defineCommand({
    name: 'room.invite',
    access: 'activeMember',
    payload: participant,
    rateLimit: { name: 'roomInvite', points: 60, durationSeconds: 600 },
  }),
  dismissInvitation: defineCommand({
    name: 'room.dismissInvitation',
    access: 'member',
    payload: room,
  }),
  setModerator: defineCommand({
    name: 'room.setModerator',
    access: 'activeMember',
    payload: participant.extend({ isModerator: z.boolean() }),
  }),
  /** Removes and bans `userId`, who need not be in the room. */
  removeParticipant: defineCommand({
    name: 'room.removeParticipant',
    access: 'activeMember',
    payload: participant,
  }),
  liftBan: defineCommand({ name: 'room.liftBan', access: 'activeMember', payload: participant }),
  react: defineCommand({
    name: 'room.react',
    access: 'activeMember',
    payload: room.extend({ reaction: z.enum(REACTIONS) }),
    rateLimit: { name: 'roomReaction', points: 15, durationSeconds: 5 },
  }),
  triggerEffect: defineCommand({
    name: 'room.triggerEffect',
    access: 'activeMember',
    payload: room.extend({ effect: z.enum(ROOM_EFFECTS) }),
    rateLimit: { name: 'roomEffect', points: 4, durationSeconds: 15 },
  }),
};

export const seatCommands = {
  /** Joins the queue. The seat that the listener tapped is used if it is free at approval. */
  request: defineCommand({
    name: 'seat.request',
    access: 'activeMember',
    payload: room.extend({ seatIndex: seatIndexSchema.optional() }),
    rateLimit: { name: 'seatRequest', points: 10, durationSeconds: 60 },
  }),
  cancelRequest: defineCommand({ name: 'seat.cancelRequest', access: 'member', payload: room }),
  answerRequest: defineCommand({
    name: 'seat.answerRequest',
    access: 'activeMember',
    payload: participant.extend({ isApproved: z.boolean() }),
  }),
  invite: defineCommand({ name: 'seat.invite', access: 'activeMember', payload: participant }),
  answerInvitation: defineCommand({
    name: 'seat.answerInvitation',
    access: 'activeMember',
    payload: room.extend({ isAccepted: z.boolean() }),
  }),
  /** The owner or a moderator takes a free seat, or moves to it, without a request. */
  take: defineCommand({ name: 'seat.take', access: 'activeMember', payload: seat }),
  /** Steps down when `userId` is the caller, and otherwise moves that speaker off the seat. */
  vacate: defineCommand({ name: 'seat.vacate', access: 'member', payload: participant }),
  setLocked: defineCommand({
    name: 'seat.setLocked',
    access: 'activeMember',
    payload: seat.extend({ isLocked: z.boolean() }),
  }),
  setSelfMuted: defineCommand({
    name: 'seat.setSelfMuted',
    access: 'member',
    payload: room.extend({ isSelfMuted: z.boolean() }),
  }),
  /** A force-mute also sets `isSelfMuted`, so lifting it opens no microphone. */
  setForceMuted: defineCommand({
    name: 'seat.setForceMuted',
    access: 'activeMember',
    payload: participant.extend({ isForceMuted: z.boolean() }),
  }),
  setCameraOn: defineCommand({
    name: 'seat.setCameraOn',
    access: 'member',
    payload: room.extend({ isCameraOn: z.boolean() }),
  }),
};

/** For voice rooms and regional rooms alike. */
export const roomChatCommands = {
  send: defineCommand({
    name: 'message.send',
    access: 'activeMember',
    payload: room.extend({ text: roomMessageTextSchema, idempotencyKey: idempotencyKeySchema }),
    response: roomMessageSchema,
    rateLimit: { name: 'roomMessage', points: 10, durationSeconds: 10 },
  }),
  delete: defineCommand({
    name: 'message.delete',
    access: 'member',
    payload: room.extend({ messageId: idSchema }),
  }),
};

export const regionalRoomCommands = {
  enter: defineCommand({ name: 'regionalRoom.enter', access: 'member', payload: room }),
  exit: defineCommand({ name: 'regionalRoom.exit', access: 'member', payload: room }),
};

/** While subscribed, a client receives `directory.changed`. */
export const directoryCommands = {
  subscribe: defineCommand({
    name: 'directory.subscribe',
    access: 'member',
    payload: z.object({}),
  }),
  unsubscribe: defineCommand({
    name: 'directory.unsubscribe',
    access: 'member',
    payload: z.object({}),
  }),
};
