export const QUIZ_ERROR_STATUSES = { QUIZ_OUT_OF_ORDER: 409 } as const;
