import { randomUUID } from 'node:crypto';

import { activityRoutes } from '@diwan/contract';

import { defineExpectation, MEMBERS } from '../authorizationSupport/expectations';

export default [
  defineExpectation(activityRoutes.listActivities, MEMBERS),
  defineExpectation(activityRoutes.getUnreadCount, MEMBERS),
  defineExpectation(activityRoutes.markRead, MEMBERS, () => ({ body: { newestId: randomUUID() } })),
];
