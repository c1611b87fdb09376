import { authRoutes } from '@diwan/contract';

import type { FeatureHost } from '../../core';
import { startEmailSignIn, verifyEmailSignIn } from './emailSignInService';
import { purgeIdleSessions, revokeSessions } from './sessionService';
import { deleteExpiredSignInCodes } from './signInCodeRepository';

export function registerAuth({ context, http, jobs }: FeatureHost): void {
  http.handle(authRoutes.startEmailSignIn, ({ body }) =>
    startEmailSignIn(context, body.email, body.language),
  );
  http.handle(authRoutes.verifyEmailSignIn, ({ body }) => verifyEmailSignIn(context, body));
  http.handle(authRoutes.signOut, ({ sessionId }) =>
    revokeSessions(context, [sessionId], 'revoked'),
  );

  jobs.schedule('purgeSignInCodes', '*/15 * * * *', () =>
    deleteExpiredSignInCodes(context.db, context.clock.getNow()),
  );
  jobs.schedule('purgeIdleSessions', '20 3 * * *', () => purgeIdleSessions(context));
}
