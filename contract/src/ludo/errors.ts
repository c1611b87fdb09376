export const LUDO_ERROR_STATUSES = {} as const;
