export const REWARDS_ERROR_STATUSES = {} as const;
