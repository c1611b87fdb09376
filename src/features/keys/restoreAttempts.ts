import { defineAccountValue } from './localValue';

const MAX_FAILURE_COUNT = 5;
const LOCKOUT_DURATION_MS = 60_000;

interface RestoreAttempts {
  failureCount: number;
  lockedUntil: number;
}

export const NO_ATTEMPTS: RestoreAttempts = { failureCount: 0, lockedUntil: 0 };

export const restoreAttempts = defineAccountValue('restoreAttempts.v1', NO_ATTEMPTS);

export function addFailure({ failureCount }: RestoreAttempts, now: number): RestoreAttempts {
  return failureCount + 1 < MAX_FAILURE_COUNT
    ? { failureCount: failureCount + 1, lockedUntil: 0 }
    : { failureCount: 0, lockedUntil: now + LOCKOUT_DURATION_MS };
}

export function getLockoutSeconds({ lockedUntil }: RestoreAttempts, now: number): number {
  const remainingMs = lockedUntil - now;
  // Far more than a lockout lasts means that the clock was set back, which must not lock for good.
  if (remainingMs <= 0 || remainingMs > 2 * LOCKOUT_DURATION_MS) return 0;
  return Math.ceil(Math.min(remainingMs, LOCKOUT_DURATION_MS) / 1000);
}
