export const WATCH_ERROR_STATUSES = {} as const;
