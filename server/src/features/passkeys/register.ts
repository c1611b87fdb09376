import { appAssociationRoutes, passkeyRoutes } from '@diwan/contract';

import type { FeatureHost } from '../../core';
import { finishRegistration, listPasskeys, startRegistration } from './registrationService';
import { buildAndroidAssociation, buildAppleAssociation } from './relyingParty';
import { deleteExpiredChallenges, deletePasskey, deletePasskeysOfUser } from './repository';
import { finishSignIn, startSignIn } from './signInService';

export function registerPasskeys({ context, http, jobs }: FeatureHost): void {
  http.handle(passkeyRoutes.startRegistration, ({ userId }) => startRegistration(context, userId));
  http.handle(passkeyRoutes.finishRegistration, ({ userId, body }) =>
    finishRegistration(context, userId, body),
  );
  http.handle(passkeyRoutes.list, ({ userId }) => listPasskeys(context, userId));
  http.handle(passkeyRoutes.remove, ({ userId, params }) =>
    deletePasskey(context.db, userId, params.passkeyId),
  );
  http.handle(passkeyRoutes.startSignIn, () => startSignIn(context));
  http.handle(passkeyRoutes.finishSignIn, ({ body }) => finishSignIn(context, body));

  http.handle(appAssociationRoutes.getAppleAssociation, async () =>
    buildAppleAssociation(context.config),
  );
  http.handle(appAssociationRoutes.getAndroidAssociation, async () =>
    buildAndroidAssociation(context.config),
  );

  context.domainEvents.on('accountDeleted', ({ userId }) =>
    deletePasskeysOfUser(context.db, userId),
  );
  jobs.schedule('purgePasskeyChallenges', '*/15 * * * *', () =>
    deleteExpiredChallenges(context.db, context.clock.getNow()),
  );
}
