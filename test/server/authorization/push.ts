import { pushRoutes } from '@diwan/contract';

import { defineExpectation, MEMBERS } from '../authorizationSupport/expectations';

export default [
  defineExpectation(pushRoutes.registerToken, MEMBERS, () => ({ body: { token: 'token' } })),
];
