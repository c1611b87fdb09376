import { snakeCommands, snakeRoutes } from '@diwan/contract';

import {
  ACTIVE_MEMBERS,
  answerMembers,
  defineExpectation,
  MEMBERS,
} from '../authorizationSupport/expectations';

export default [
  defineExpectation(snakeRoutes.getLeaderboard, MEMBERS, async ({ server, owner }) => {
    const month = server.clock.getNow().toISOString().slice(0, 7);
    await server.db
      .insertInto('snakeScores')
      .values({ userId: owner.id, month, score: 40 })
      .execute();
    return { query: { limit: 10 } };
  }),
  defineExpectation(snakeRoutes.getPlayerCount, MEMBERS),
  defineExpectation(snakeCommands.join, ACTIVE_MEMBERS),
  defineExpectation(snakeCommands.turn, answerMembers('SNAKE_NOT_PLAYING'), () => ({
    direction: 'up',
  })),
  defineExpectation(snakeCommands.leave, MEMBERS),
];
