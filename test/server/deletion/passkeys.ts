import { passkeyRoutes } from '@diwan/contract';

import { SoftwareAuthenticator } from '../../support/SoftwareAuthenticator';
import type { Fixture } from '../deletionSupport/fixture';

export default async function fillPasskeyTables({ member }: Fixture) {
  const options = await member.call(passkeyRoutes.startRegistration);
  const credential = new SoftwareAuthenticator('https://diwan.example').create(options);
  await member.call(passkeyRoutes.finishRegistration, {
    body: { credential, deviceName: 'Pixel 4a' },
  });
  await member.call(passkeyRoutes.startRegistration);
}
