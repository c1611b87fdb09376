export const SNAKE_ERROR_STATUSES = { SNAKE_NOT_PLAYING: 409 } as const;
