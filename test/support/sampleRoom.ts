import { roomCommands, seatCommands, type RoomSettings } from '@diwan/contract';

import { SEED_MEMBERS, type SeedHandle } from '../../dev/server/seed/members';
import { createVoiceRoom } from './rooms';
import type { TestServer } from './TestServer';

export function getSampleFields(handle: SeedHandle) {
  return SEED_MEMBERS.find(member => member.handle === handle)!;
}

/** A busy room of named members: six speakers, a locked seat, three raised hands and some chat. */
export async function createSampleRoom(server: TestServer, settings?: Partial<RoomSettings>) {
  const room = await createVoiceRoom(server, {
    owner: await server.createMember(getSampleFields('rojin')),
    settings: {
      title: 'Şevbêrka dengbêjan',
      background: 'newroz',
      cameraAllowed: true,
      ...settings,
    },
  });
  for (const handle of ['azad', 'hevi', 'baran', 'jila', 'zozan_wan'] as const)
    await room.addSpeaker(getSampleFields(handle));
  await room.owner.send(roomCommands.setModerator, {
    userId: room.speakers[1].id,
    isModerator: true,
  });
  await room.owner.send(seatCommands.setLocked, { seatIndex: 7, isLocked: true });
  for (const speaker of room.speakers.slice(1, 3))
    await speaker.send(seatCommands.setSelfMuted, { isSelfMuted: false });

  const lines = {
    lorin: 'Dengê te pir xweş e 🌹',
    hemin_slemani: 'سڵاو لە سلێمانییەوە',
    sipan: 'Grüße aus Köln!',
  };
  for (const [handle, text] of Object.entries(lines)) {
    const listener = await room.addListener(getSampleFields(handle as SeedHandle));
    await listener.sendMessage(text);
    await listener.send(seatCommands.request);
  }
  return room;
}
