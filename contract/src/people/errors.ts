export const PEOPLE_ERROR_STATUSES = {} as const;
