import { z } from 'zod';

import { createTextSchema, idSchema, timestampSchema } from '../core';
import { regionSchema, userSummarySchema } from '../users';

export const SEAT_COUNT = 8;
export const ROOM_TITLE_MIN_LENGTH = 3;
export const ROOM_TITLE_MAX_LENGTH = 50;
export const ROOM_NOTICE_MAX_LENGTH = 200;
export const ROOM_MESSAGE_MAX_LENGTH = 1000;
export const SEAT_GRACE_PERIOD_MS = 30_000;
export const ROOM_GRACE_PERIOD_MS = 120_000;
export const SLOW_MODE_INTERVAL_MS = 2000;

export const ROOM_BACKGROUNDS = [
  'hawraman',
  'zagros',
  'newroz',
  'citadel',
  'lake',
  'sunrise',
  'teahouse',
  'kilim',
] as const;
export const REACTIONS = ['❤️', '👏', '🔥', '😂', '🌹', '✌️', '😢', '☀️'] as const;
export const ROOM_EFFECTS = ['sparks', 'snow', 'petals', 'confetti'] as const;

export const roomBackgroundSchema = z.enum(ROOM_BACKGROUNDS);
export const roomRoleSchema = z.enum(['owner', 'moderator', 'attendee']);
export const seatIndexSchema = z
  .int()
  .min(0)
  .max(SEAT_COUNT - 1);
export const roomNoticeSchema = createTextSchema({
  minLength: 1,
  maxLength: ROOM_NOTICE_MAX_LENGTH,
});
export const roomMessageTextSchema = createTextSchema({
  minLength: 1,
  maxLength: ROOM_MESSAGE_MAX_LENGTH,
  isMultiline: true,
});

export const roomSettingsSchema = z.object({
  title: createTextSchema({ minLength: ROOM_TITLE_MIN_LENGTH, maxLength: ROOM_TITLE_MAX_LENGTH }),
  background: roomBackgroundSchema,
  access: z.enum(['open', 'invite']),
  cameraAllowed: z.boolean(),
  /** `music` raises the bitrate and turns noise suppression off. */
  audioMode: z.enum(['speech', 'music']),
});

export const speakerSchema = z.object({
  user: userSummarySchema,
  isSelfMuted: z.boolean(),
  isForceMuted: z.boolean(),
  isCameraOn: z.boolean(),
  /** False while the seat is held for a speaker who lost the connection. */
  isConnected: z.boolean(),
});

export const seatSchema = z.object({
  index: seatIndexSchema,
  isLocked: z.boolean(),
  speaker: speakerSchema.nullable(),
});

export const watchStateSchema = z.object({
  url: z.string(),
  playing: z.boolean(),
  /** The position at `updatedAt`, in server time. */
  positionSec: z.number(),
  updatedAt: timestampSchema,
});

export const roomDetailsSchema = roomSettingsSchema.extend({
  id: idSchema,
  owner: userSummarySchema,
  moderatorIds: z.array(idSchema),
  notice: z.string().nullable(),
  createdAt: timestampSchema,
});

export const audienceSchema = z.object({
  listenerCount: z.int(),
  /** Up to three listeners who do not hide their listening. */
  listenerPreview: z.array(userSummarySchema),
});

/** The state that differs between participants. */
export const viewerStateSchema = z.object({
  hasSeatRequest: z.boolean(),
  seatInvitation: z.object({ inviter: userSummarySchema }).nullable(),
});

export const roomMessageSchema = z.object({
  id: idSchema,
  roomId: idSchema,
  author: userSummarySchema,
  text: z.string(),
  createdAt: timestampSchema,
});

export const roomSnapshotSchema = z.object({
  version: z.int(),
  details: roomDetailsSchema,
  seats: z.array(seatSchema),
  watchState: watchStateSchema.nullable(),
  audience: audienceSchema,
  viewer: viewerStateSchema,
  /** Oldest first. Empty for an attendee. */
  seatRequests: z.array(userSummarySchema),
  /** The latest lines, oldest first. */
  messages: z.array(roomMessageSchema),
  /** Members with a block between them and the viewer. The viewer's device silences them. */
  blockedUserIds: z.array(idSchema),
});

export const roomCardSchema = roomSettingsSchema
  .pick({ title: true, background: true, access: true })
  .extend({
    id: idSchema,
    owner: userSummarySchema,
    speakers: z.array(userSummarySchema),
    listenerCount: z.int(),
  });

export const regionalRoomSchema = z.object({
  id: idSchema,
  region: regionSchema,
  participantCount: z.int(),
});

export const roomDirectorySchema = z.object({
  regionalRooms: z.array(regionalRoomSchema),
  invitations: z.array(z.object({ room: roomCardSchema, inviter: userSummarySchema })),
});

export const listenerSchema = z.object({
  user: userSummarySchema,
  /** True only in a list that the owner, a moderator or that listener receives. */
  isHidden: z.boolean(),
});

export type RoomBackground = z.infer<typeof roomBackgroundSchema>;
export type RoomRole = z.infer<typeof roomRoleSchema>;
export type RoomSettings = z.infer<typeof roomSettingsSchema>;
export type AudioMode = RoomSettings['audioMode'];
export type Speaker = z.infer<typeof speakerSchema>;
export type Seat = z.infer<typeof seatSchema>;
export type WatchState = z.infer<typeof watchStateSchema>;
export type RoomDetails = z.infer<typeof roomDetailsSchema>;
export type Audience = z.infer<typeof audienceSchema>;
export type ViewerState = z.infer<typeof viewerStateSchema>;
export type RoomMessage = z.infer<typeof roomMessageSchema>;
export type RoomSnapshot = z.infer<typeof roomSnapshotSchema>;
export type RoomCard = z.infer<typeof roomCardSchema>;
export type RegionalRoom = z.infer<typeof regionalRoomSchema>;
export type RoomDirectory = z.infer<typeof roomDirectorySchema>;
export type Listener = z.infer<typeof listenerSchema>;
export type Reaction = (typeof REACTIONS)[number];
export type RoomEffect = (typeof ROOM_EFFECTS)[number];
