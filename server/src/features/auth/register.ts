import { authRoutes } from '@diwan/contract';

import type { FeatureHost } from '../../core';
import { purgeDeletedAddresses } from './deletedAddresses';
import { startEmailSignIn, verifyEmailSignIn } from './emailSignInService';
import {
  listDeviceSessions,
  purgeIdleSessions,
  revokeOwnSession,
  revokeSessions,
  revokeSessionsOfUser,
} from './sessionService';
import { deleteExpiredSignInCodes } from './signInCodeRepository';

export function registerAuth({ context, http, jobs }: FeatureHost): void {
  http.handle(authRoutes.startEmailSignIn, ({ body }) =>
    startEmailSignIn(context, body.email, body.language),
  );
  http.handle(authRoutes.verifyEmailSignIn, ({ body }) => verifyEmailSignIn(context, body));
  http.handle(authRoutes.signOut, ({ sessionId }) =>
    revokeSessions(context, [sessionId], 'revoked'),
  );
  http.handle(authRoutes.listSessions, ({ userId, sessionId }) =>
    listDeviceSessions(context, userId, sessionId),
  );
  http.handle(authRoutes.revokeSession, ({ userId, params }) =>
    revokeOwnSession(context, userId, params.sessionId),
  );
  http.handle(authRoutes.revokeOtherSessions, ({ userId, sessionId }) =>
    revokeSessionsOfUser(context, userId, { reason: 'revoked', exceptSessionId: sessionId }),
  );

  jobs.schedule('purgeDeletedAddresses', '40 * * * *', () => purgeDeletedAddresses(context));
  jobs.schedule('purgeSignInCodes', '*/15 * * * *', () =>
    deleteExpiredSignInCodes(context.db, context.clock.getNow()),
  );
  jobs.schedule('purgeIdleSessions', '20 3 * * *', () => purgeIdleSessions(context));
}
