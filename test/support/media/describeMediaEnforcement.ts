import { describe, expect, test } from 'vitest';

import { roomCommands, seatCommands } from '@diwan/contract';

import type { RoomClient } from '../rooms';
import { startListening, startSending, startTalking } from './roomClients';

/** A room that allows cameras. `speaker` has a seat, and nobody has published yet. */
export interface EnforcementRoom {
  owner: RoomClient;
  speaker: RoomClient;
  listener: RoomClient;
}

/** The clients here ignore the room's state, so only the SFU can have stopped their packets. */
export function describeMediaEnforcement(name: string, createRoom: () => Promise<EnforcementRoom>) {
  /** The owner's audio is the control track. */
  async function createAudibleRoom() {
    const room = await createRoom();
    const { audio: ownerAudio } = await startTalking(room.owner);
    const { audio, video } = await startTalking(room.speaker);
    const receiver = await startListening(room.listener);
    await receiver.packets.expectFlowing(audio);
    return { ...room, ownerAudio, audio, video, receiver, packets: receiver.packets };
  }

  describe(name, () => {
    test.each<[string, (room: EnforcementRoom) => Promise<unknown>]>([
      ['a mute', ({ speaker }) => speaker.send(seatCommands.setSelfMuted, { isSelfMuted: true })],
      [
        'a force-mute',
        ({ owner, speaker }) =>
          owner.send(seatCommands.setForceMuted, { userId: speaker.id, isForceMuted: true }),
      ],
      [
        'an unseat',
        ({ owner, speaker }) => owner.send(seatCommands.vacate, { userId: speaker.id }),
      ],
      [
        'a removal',
        ({ owner, speaker }) => owner.send(roomCommands.removeParticipant, { userId: speaker.id }),
      ],
      ['a disconnect', async ({ speaker }) => speaker.socket.close()],
    ])('%s silences a speaker who keeps sending', async (_action, act) => {
      const room = await createAudibleRoom();
      room.receiver.ignoreTrackChanges();

      await act(room);

      await room.packets.expectStopped(room.audio, room.ownerAudio);
    });

    test('a force-muted speaker who publishes again stays silent', async () => {
      const { owner, speaker, receiver, packets, audio, ownerAudio } = await createAudibleRoom();
      await owner.send(seatCommands.setForceMuted, { userId: speaker.id, isForceMuted: true });
      const firstTracks = receiver.tracks;

      await startSending(speaker);

      await expect
        .poll(() => receiver.tracks !== firstTracks && receiver.tracks)
        .toContainEqual(expect.objectContaining(audio));
      await packets.expectStopped(audio, ownerAudio);
    });

    test('a speaker is audible again after the force-mute is lifted and she unmutes', async () => {
      const { owner, speaker, packets, audio } = await createAudibleRoom();
      await owner.send(seatCommands.setForceMuted, { userId: speaker.id, isForceMuted: true });

      await owner.send(seatCommands.setForceMuted, { userId: speaker.id, isForceMuted: false });
      await speaker.send(seatCommands.setSelfMuted, { isSelfMuted: false });

      await packets.expectFlowing(audio);
    });

    test('turning cameraAllowed off stops the video of a speaker who keeps sending', async () => {
      const { owner, speaker, receiver, packets, audio, video } = await createAudibleRoom();
      await speaker.send(seatCommands.setCameraOn, { isCameraOn: true });
      await packets.expectFlowing(video);
      receiver.ignoreTrackChanges();

      await owner.send(roomCommands.updateSettings, { changes: { cameraAllowed: false } });

      await packets.expectStopped(video, audio);
    });

    test('a removed listener receives nothing more', async () => {
      const { owner, listener, packets, audio } = await createAudibleRoom();
      const control = await startListening(owner);

      await owner.send(roomCommands.removeParticipant, { userId: listener.id });

      await packets.expectStopped(audio, audio, control.packets);
    });
  });
}
