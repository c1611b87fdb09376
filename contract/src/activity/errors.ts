export const ACTIVITY_ERROR_STATUSES = {} as const;
