export const PASSKEYS_ERROR_STATUSES = {} as const;
