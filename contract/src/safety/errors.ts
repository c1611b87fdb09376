export const SAFETY_ERROR_STATUSES = {} as const;
