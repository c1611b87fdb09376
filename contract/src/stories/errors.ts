export const STORIES_ERROR_STATUSES = {} as const;
