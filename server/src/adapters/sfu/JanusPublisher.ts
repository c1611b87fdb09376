import { randomUUID } from 'node:crypto';

import type { MediaKind } from '@diwan/contract';

import type { HandleListener, JanusHandle } from './JanusHandle';
import {
  PUBLISHER_MIDS,
  SfuError,
  type PublisherListener,
  type PublishRequest,
  type SfuPublisher,
} from './Sfu';

/** Translates the events of a publisher's handle. */
function createPublisherHandleListener(
  feedId: string,
  listener: PublisherListener,
): HandleListener {
  let isLoud = false;
  let isReceiving = true;
  return {
    onLost: () => listener.onLost(),
    onEvent(event) {
      if (event.janus === 'webrtcup') return listener.onConnected();

      const wasTalking = isLoud && isReceiving;
      // A speaker whose network fails mid-word causes no `stopped-talking` event.
      if (event.janus === 'media' && event.type === 'audio') isReceiving = event.receiving === true;
      // Every publisher's handle receives the talking events of the whole room.
      const data: { videoroom?: string; id?: string } = event.plugindata?.data ?? {};
      if (data.id === feedId && data.videoroom === 'talking') isLoud = true;
      if (data.id === feedId && data.videoroom === 'stopped-talking') isLoud = false;
      if (wasTalking !== (isLoud && isReceiving)) listener.onTalkingChanged(!wasTalking);
    },
  };
}

export async function startJanusPublisher(
  attachHandle: (listener: HandleListener) => Promise<JanusHandle>,
  { roomId, userId, offerSdp, listener }: PublishRequest,
): Promise<SfuPublisher> {
  const feedId = randomUUID();
  const handle = await attachHandle(createPublisherHandleListener(feedId, listener));
  const setForwarded = async (kind: MediaKind, isForwarded: boolean): Promise<void> => {
    const mid = PUBLISHER_MIDS[kind];
    await handle.sendMessage({
      request: 'moderate',
      room: roomId,
      id: feedId,
      mid,
      mute: !isForwarded,
    });
  };

  try {
    const { sdp: answerSdp } = await handle.sendMessage(
      {
        request: 'joinandconfigure',
        ptype: 'publisher',
        room: roomId,
        id: feedId,
        display: userId,
      },
      { type: 'offer', sdp: offerSdp },
    );
    if (!answerSdp) throw new SfuError('Janus returned no answer for the publisher');
    // The client cannot connect without the answer, so no packet precedes these two requests.
    await Promise.all([setForwarded('audio', false), setForwarded('video', false)]);
    return { answerSdp, setForwarded, close: () => handle.detach() };
  } catch (error) {
    await handle.detach();
    throw error;
  }
}
