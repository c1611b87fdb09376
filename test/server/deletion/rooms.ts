import { regionalRoomCommands } from '@diwan/contract';

import { connectToRoom, createVoiceRoom, getRegionalRoom } from '../../support/rooms';
import type { Fixture } from '../deletionSupport/fixture';

export default async function fillRoomTables({ server, member }: Fixture) {
  const room = await createVoiceRoom(server, { owner: member, listenerCount: 1 });
  await room.owner.sendMessage('Bi xêr hatin');

  const visitor = await connectToRoom(member, (await getRegionalRoom(member, 'bakur')).id);
  await visitor.send(regionalRoomCommands.enter);
  await visitor.sendMessage('Silav');
}
