import { userRoutes } from '@diwan/contract';

import {
  ACTIVE_MEMBERS,
  defineExpectation,
  MEMBERS,
  OWN_DATA,
} from '../authorizationSupport/expectations';

export default [
  defineExpectation(userRoutes.getAccount, MEMBERS, undefined, OWN_DATA),
  defineExpectation(
    userRoutes.createProfile,
    MEMBERS,
    ({ caller }) => ({ body: caller.profile }),
    OWN_DATA,
  ),
  defineExpectation(
    userRoutes.updateProfile,
    ACTIVE_MEMBERS,
    () => ({ body: { displayName: 'Azad' } }),
    OWN_DATA,
  ),
  defineExpectation(
    userRoutes.updateSettings,
    MEMBERS,
    () => ({ body: { dmPolicy: 'nobody' } }),
    OWN_DATA,
  ),
  defineExpectation(userRoutes.checkHandle, MEMBERS, ({ owner }) => ({
    params: { handle: owner.profile.handle },
  })),
];
