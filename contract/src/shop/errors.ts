export const SHOP_ERROR_STATUSES = {} as const;
