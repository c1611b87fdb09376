import { appAssociationRoutes, passkeyRoutes } from '@diwan/contract';

import { SoftwareAuthenticator } from '../../support/SoftwareAuthenticator';
import {
  ACTIVE_MEMBERS,
  answerActiveMembers,
  answerAll,
  ANYONE,
  defineExpectation,
  MEMBERS,
} from '../authorizationSupport/expectations';

const createAuthenticator = () => new SoftwareAuthenticator('https://diwan.example');

async function buildRegistration(owner) {
  const credential = createAuthenticator().create(
    await owner.call(passkeyRoutes.startRegistration),
  );
  return { body: { credential, deviceName: 'Pixel 4a' } };
}

export default [
  defineExpectation(passkeyRoutes.startRegistration, ACTIVE_MEMBERS),
  defineExpectation(
    passkeyRoutes.finishRegistration,
    answerActiveMembers('PASSKEY_REJECTED', { owner: 'ok' }),
    ({ owner }) => buildRegistration(owner),
  ),
  defineExpectation(passkeyRoutes.list, MEMBERS),
  defineExpectation(passkeyRoutes.remove, MEMBERS, async ({ owner }) => {
    const passkey = await owner.call(
      passkeyRoutes.finishRegistration,
      await buildRegistration(owner),
    );
    return { params: { passkeyId: passkey.id } };
  }),
  defineExpectation(passkeyRoutes.startSignIn, ANYONE),
  defineExpectation(
    passkeyRoutes.finishSignIn,
    answerAll('PASSKEY_REJECTED'),
    async ({ owner }) => {
      await owner.call(passkeyRoutes.finishRegistration, await buildRegistration(owner));
      const credential = createAuthenticator().get(await owner.call(passkeyRoutes.startSignIn));
      return { body: { credential, deviceName: '' } };
    },
  ),
  defineExpectation(appAssociationRoutes.getAppleAssociation, ANYONE),
  defineExpectation(appAssociationRoutes.getAndroidAssociation, ANYONE),
];
