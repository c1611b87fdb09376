export const ROOM_MEDIA_ERROR_STATUSES = {} as const;
