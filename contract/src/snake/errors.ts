export const SNAKE_ERROR_STATUSES = {} as const;
