import type {
  PasskeyAssertion,
  PasskeyAttestation,
  PasskeyCreationOptions,
  PasskeyRequestOptions,
} from '@diwan/contract';

export type PasskeyErrorCode = 'PASSKEY_NOT_FOUND' | 'PASSKEY_EXISTS' | 'PASSKEY_UNAVAILABLE';

/** A refusal by the device. `translateError` knows its codes. */
export class PasskeyError extends Error {
  readonly code: PasskeyErrorCode;

  constructor(code: PasskeyErrorCode, cause: Error) {
    super(cause.message, { cause });
    this.code = code;
  }
}

/** `create` and `get` resolve to null when the member cancels, and reject with a `PasskeyError`. */
export interface Passkeys {
  isAvailable(): Promise<boolean>;
  create(options: PasskeyCreationOptions): Promise<PasskeyAttestation | null>;
  get(options: PasskeyRequestOptions): Promise<PasskeyAssertion | null>;
}
