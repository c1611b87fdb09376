export const PUSH_ERROR_STATUSES = {} as const;
