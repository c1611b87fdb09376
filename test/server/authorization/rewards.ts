import { randomUUID } from 'node:crypto';

import { rewardRoutes } from '@diwan/contract';

import {
  ACTIVE_MEMBERS,
  answerActiveMembers,
  defineExpectation,
  MEMBERS,
  OWN_DATA,
} from '../authorizationSupport/expectations';

const buildDraw = () => ({ body: { idempotencyKey: randomUUID() } });

export default [
  defineExpectation(rewardRoutes.getRewards, MEMBERS, undefined, OWN_DATA),
  defineExpectation(rewardRoutes.listPointEntries, MEMBERS),
  defineExpectation(rewardRoutes.spinWheel, ACTIVE_MEMBERS, buildDraw, OWN_DATA),
  defineExpectation(
    rewardRoutes.openBox,
    answerActiveMembers('NOT_ENOUGH_POINTS', { owner: 'ok' }),
    buildDraw,
    OWN_DATA,
  ),
  defineExpectation(
    rewardRoutes.updateEquipment,
    ACTIVE_MEMBERS,
    () => ({ body: { equippedFrameId: null } }),
    OWN_DATA,
  ),
];
