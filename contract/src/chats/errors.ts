export const CHATS_ERROR_STATUSES = {} as const;
