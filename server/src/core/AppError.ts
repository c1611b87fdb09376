import type { ErrorBody, ErrorCode } from '@diwan/contract';

/** A refusal that the client is meant to see. Any other error becomes `INTERNAL_ERROR`. */
export class AppError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly retryAfterMs?: number,
  ) {
    super(message);
  }

  toBody(): ErrorBody {
    return { code: this.code, message: this.message, retryAfterMs: this.retryAfterMs };
  }
}

export const INTERNAL_ERROR_BODY: ErrorBody = {
  code: 'INTERNAL_ERROR',
  message: 'Internal server error',
};
