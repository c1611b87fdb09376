export const EVENTS_ERROR_STATUSES = {} as const;
