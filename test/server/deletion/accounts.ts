import { authRoutes, userRoutes } from '@diwan/contract';

import { uploadPhoto } from '../../support/photos';
import type { Fixture } from '../deletionSupport/fixture';

export default async function fillAccountTables({ server, member }: Fixture) {
  const avatar = await uploadPhoto(member, 'avatar');
  await member.call(userRoutes.updateProfile, { body: { avatarMediaId: avatar.id } });
  await uploadPhoto(member, 'post');
  await uploadPhoto(member, 'chat');
  await server.anonymous.call(authRoutes.startEmailSignIn, {
    body: { email: `${member.profile.handle}@example.com`, language: 'en' },
  });
}
