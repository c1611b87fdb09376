import { onTestFinished } from 'vitest';

import { seatCommands } from '@diwan/contract';

import { publishClip } from '../../../dev/server/sfu/publishScriptedAudio';
import type { RoomClient } from '../rooms';
import { NodeListener, type UserTrack } from './NodeListener';

/** Publishes audio and video, and keeps sending both whatever the room's state says. */
export async function startSending(speaker: RoomClient) {
  const publisher = await publishClip(speaker.socket, speaker.roomId);
  onTestFinished(() => publisher.close());
  publisher.isSendingVideo = true;
  const audio: UserTrack = { userId: speaker.id, kind: 'audio' };
  const video: UserTrack = { userId: speaker.id, kind: 'video' };
  return { publisher, audio, video };
}

export async function startTalking(speaker: RoomClient) {
  const sending = await startSending(speaker);
  await speaker.send(seatCommands.setSelfMuted, { isSelfMuted: false });
  return sending;
}

export function startListening(client: RoomClient, { isVideoReceived = true } = {}) {
  const listener = new NodeListener(client.socket, client.roomId, isVideoReceived);
  onTestFinished(() => listener.close());
  return listener.start();
}
