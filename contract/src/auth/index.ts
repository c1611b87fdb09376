import { z } from 'zod';

import {
  createNormalizedSchema,
  createTextSchema,
  defineEvent,
  defineRoute,
  idSchema,
  timestampSchema,
  type RateLimit,
} from '../core';
import { normalizeEmail, normalizeSignInCode } from '../text';
import { accountSchema, languageSchema } from '../users';

export const SIGN_IN_CODE_TTL_MS = 10 * 60_000;
export const SIGN_IN_CODE_MAX_ATTEMPTS = 5;
export const SIGN_IN_CODE_RESEND_SECONDS = 30;
/** For this long, the address of a deleted account cannot sign in. */
export const DELETED_ADDRESS_RETENTION_MS = 30 * 86_400_000;

/** Keyed on the address. With five attempts a code, they allow 100 guesses a day. */
export const SIGN_IN_CODE_RATE_LIMITS: RateLimit[] = [
  { name: 'signInCodeHourly', points: 6, durationSeconds: 3600 },
  { name: 'signInCodeDaily', points: 20, durationSeconds: 86_400 },
];

export const AUTH_ERROR_STATUSES = {
  INVALID_CODE: 401,
  ACCOUNT_DELETED: 403,
  MAIL_UNAVAILABLE: 503,
} as const;

export const emailSchema = createNormalizedSchema(normalizeEmail, 'invalidEmail');
export const deviceNameSchema = createTextSchema({ minLength: 0, maxLength: 100 });

export const signInResultSchema = z.object({ token: z.string(), account: accountSchema });
export type SignInResult = z.infer<typeof signInResultSchema>;

export const deviceSessionSchema = z.object({
  id: idSchema,
  deviceName: z.string(),
  createdAt: timestampSchema,
  isCurrent: z.boolean(),
});
export type DeviceSession = z.infer<typeof deviceSessionSchema>;

export const authRoutes = {
  startEmailSignIn: defineRoute({
    method: 'POST',
    path: '/auth/email/start',
    access: 'public',
    body: z.object({ email: emailSchema, language: languageSchema }),
    // Keyed on the IP address, which many members of one carrier share.
    rateLimit: { name: 'emailSignInStart', points: 300, durationSeconds: 600 },
  }),
  verifyEmailSignIn: defineRoute({
    method: 'POST',
    path: '/auth/email/verify',
    access: 'public',
    body: z.object({
      email: emailSchema,
      code: createNormalizedSchema(normalizeSignInCode, 'invalidCode'),
      deviceName: deviceNameSchema.default(''),
    }),
    response: signInResultSchema,
  }),
  signOut: defineRoute({ method: 'DELETE', path: '/auth/session', access: 'session' }),
  /** Newest first. */
  listSessions: defineRoute({
    method: 'GET',
    path: '/auth/sessions',
    access: 'member',
    response: z.array(deviceSessionSchema),
  }),
  /** Does nothing unless the session is one of the caller's. */
  revokeSession: defineRoute({
    method: 'DELETE',
    path: '/auth/sessions/:sessionId',
    access: 'member',
    params: z.object({ sessionId: idSchema }),
  }),
  revokeOtherSessions: defineRoute({ method: 'DELETE', path: '/auth/sessions', access: 'member' }),
};

export const authEvents = {
  /** Sent to a socket just before the server closes it. */
  sessionRevoked: defineEvent<{ reason: SessionEndReason }>('session.revoked'),
};

export type SessionEndReason = 'revoked' | 'accountDeleted';
