export const ROOM_MEDIA_ERROR_STATUSES = {
  SFU_UNAVAILABLE: 503,
} as const;
