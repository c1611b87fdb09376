import { SNAKE_TICK_MS, snakeCommands, snakeRoutes } from '@diwan/contract';

import type { FeatureHost } from '../../core';
import { createArenaHost } from './ArenaHost';
import { countPlayers, PLAYER_COUNT_INTERVAL_MS, reportPlayerCount } from './playerCount';
import { getLeaderboard, purgePastSeasons } from './scores';

const ACCESS_CHECK_INTERVAL_MS = 3000;

export function registerSnake(host: FeatureHost): void {
  const { context, http, sockets, jobs } = host;
  const arenaHost = createArenaHost(host);

  http.handle(snakeRoutes.getLeaderboard, ({ userId, query }) =>
    getLeaderboard(context, userId, query.limit),
  );
  http.handle(snakeRoutes.getPlayerCount, async () => ({
    playerCount: await countPlayers(context),
  }));

  sockets.handle(snakeCommands.join, (_payload, connection) => arenaHost.join(connection));
  sockets.handle(snakeCommands.turn, ({ direction }, connection) =>
    arenaHost.turn(connection, direction),
  );
  sockets.handle(snakeCommands.leave, (_payload, connection) => arenaHost.leave(connection));
  sockets.onDisconnect(connection => arenaHost.leave(connection));

  jobs.repeat(SNAKE_TICK_MS, async () => arenaHost.advanceArenas());
  jobs.repeat(PLAYER_COUNT_INTERVAL_MS, () => reportPlayerCount(context));
  jobs.schedule('purgeSnakeSeasons', '40 3 * * *', () => purgePastSeasons(context));

  // A domain event reaches only the node that emits it. The other nodes rely on the interval.
  context.domainEvents.on(['userSuspended', 'accountDeleted', 'blockChanged'], () =>
    arenaHost.enforceAccess(),
  );
  jobs.repeat(ACCESS_CHECK_INTERVAL_MS, () => arenaHost.enforceAccess());
}
