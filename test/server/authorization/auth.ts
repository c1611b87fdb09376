import { authRoutes } from '@diwan/contract';

import {
  answerAll,
  ANYONE,
  defineExpectation,
  MEMBERS,
} from '../authorizationSupport/expectations';

export default [
  defineExpectation(authRoutes.startEmailSignIn, ANYONE, ({ owner }) => ({
    body: { email: `${owner.profile.handle}@example.com`, language: 'en' },
  })),
  defineExpectation(authRoutes.verifyEmailSignIn, answerAll('INVALID_CODE'), ({ owner }) => ({
    body: { email: `${owner.profile.handle}@example.com`, code: '000000' },
  })),
  defineExpectation(authRoutes.signOut, MEMBERS),
  defineExpectation(authRoutes.listSessions, MEMBERS),
  defineExpectation(authRoutes.revokeSession, MEMBERS, async ({ owner }) => ({
    params: { sessionId: (await owner.call(authRoutes.listSessions))[0].id },
  })),
  defineExpectation(authRoutes.revokeOtherSessions, MEMBERS),
];
