import { mediaCommands } from '@diwan/contract';

import type { SocketClient } from '../ApiClient';
import { NodePublisher } from './NodePublisher';

export interface ScriptedAudio {
  setTalking(isTalking: boolean): void;
  stop(): void;
}

/** Opens a publisher connection through the real signalling. The socket must hold a seat. */
export async function publishClip(
  socketClient: SocketClient,
  roomId: string,
): Promise<NodePublisher> {
  const publisher = new NodePublisher();
  try {
    const answer = await socketClient.send(mediaCommands.publish, {
      roomId,
      sdp: publisher.offerSdp,
    });
    publisher.acceptAnswer(answer.sdp);
    return publisher;
  } catch (error) {
    publisher.close();
    throw error;
  }
}

/** Starts silent. Listeners hear the clip while the seat is unmuted and `isTalking` is true. */
export async function publishScriptedAudio(
  socketClient: SocketClient,
  roomId: string,
): Promise<ScriptedAudio> {
  const publisher = await publishClip(socketClient, roomId);
  publisher.isTalking = false;
  return {
    setTalking: isTalking => void (publisher.isTalking = isTalking),
    stop: () => publisher.close(),
  };
}
