export const POSTS_ERROR_STATUSES = {} as const;
