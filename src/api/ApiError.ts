import { ERROR_STATUSES, type ErrorCode } from '@diwan/contract';

/** `NETWORK`: no reply arrived, so the server may or may not have acted. */
export type ApiErrorCode = ErrorCode | 'NETWORK';

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly retryAfterMs?: number;

  constructor({
    code,
    message,
    retryAfterMs,
  }: {
    code: ApiErrorCode;
    message: string;
    retryAfterMs?: number;
  }) {
    super(message);
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }

  /** True for no reply, a 429 and a 5xx: the same request can succeed later. */
  get isTransient(): boolean {
    if (this.code === 'NETWORK') return true;
    const status: number = ERROR_STATUSES[this.code];
    return status === 429 || status >= 500;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}
