import { ludoCommands, ludoRoutes } from '@diwan/contract';

import type { FeatureHost } from '../../core';
import { applyBlockChange, leaveAllMatches, leaveMatch } from './leaving';
import { acceptInvitation, createMatch, requestRematch, startMatch } from './lobby';
import { getMatch, listMatches } from './reading';
import { enforceDeadlines, moveToken, rollDice } from './turns';

const DEADLINE_INTERVAL_MS = 1000;

export function registerLudo({ context, http, sockets, jobs }: FeatureHost): void {
  http.handle(ludoRoutes.listOpen, ({ userId }) => listMatches(context, userId));
  http.handle(ludoRoutes.get, ({ userId, params }) => getMatch(context, { userId, ...params }));
  http.handle(ludoRoutes.create, ({ userId, body }) => createMatch(context, userId, body));
  http.handle(ludoRoutes.accept, ({ userId, params }) =>
    acceptInvitation(context, { userId, ...params }),
  );
  http.handle(ludoRoutes.start, ({ userId, params }) => startMatch(context, { userId, ...params }));
  http.handle(ludoRoutes.leave, ({ userId, params }) => leaveMatch(context, { userId, ...params }));
  http.handle(ludoRoutes.rematch, ({ userId, params }) =>
    requestRematch(context, { userId, ...params }),
  );

  sockets.handle(ludoCommands.roll, (payload, { userId }) =>
    rollDice(context, { ...payload, userId }),
  );
  sockets.handle(ludoCommands.move, (payload, { userId }) =>
    moveToken(context, { ...payload, userId }),
  );

  jobs.repeat(DEADLINE_INTERVAL_MS, () => enforceDeadlines(context));

  context.domainEvents.on(['userSuspended', 'accountDeleted'], ({ userId }) =>
    leaveAllMatches(context, userId),
  );
  context.domainEvents.on('blockChanged', block => applyBlockChange(context, block));
}
