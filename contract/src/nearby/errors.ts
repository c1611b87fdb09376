export const NEARBY_ERROR_STATUSES = {} as const;
