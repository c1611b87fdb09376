import { ChatClient } from '../../../dev/server/ChatClient';
import type { Fixture } from '../deletionSupport/fixture';

export default async function fillChatTables({ member, friend }: Fixture) {
  const own = await ChatClient.create(member, member.profile);
  const peer = await ChatClient.create(friend, friend.profile);
  await own.sendPhoto(peer);
  await peer.sendText(own, 'Spas');
  await own.saveBackup('a long password');
}
