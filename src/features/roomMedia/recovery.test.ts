import { renderHook } from '@testing-library/react-native';

import { mediaEvents } from '@diwan/contract';

import { stopRoomMedia, useRoomMediaStatus } from '.';
import { emitEvent, setConnected } from '../../../test/app/fakeServer';
import {
  advanceTime,
  buildOffer,
  createDeferred,
  joinRoom,
  listEnabledStates,
  listSentTracks,
  publish,
  roomId,
  setConnectionState,
  sfu,
  subscribe,
  TALKING,
  webrtc,
} from '../../../test/app/roomMediaHarness';
import { CONNECT_TIMEOUT_MS } from './Peer';
import { MAX_RETRY_DELAY_MS } from './PeerSupervisor';

test('a room without speakers counts as connected', async () => {
  await joinRoom();

  expect(renderHook(useRoomMediaStatus).result.current).toBe('connected');
});

test('a repeated join on the same socket keeps the connection', async () => {
  sfu.tracks = [['azad', 'audio']];
  await joinRoom();

  await joinRoom();

  expect(webrtc.connections).toMatchObject([{ connectionState: 'new' }]);
});

test('a rejoin on a new socket restores playback with mute all still on', async () => {
  sfu.tracks = [['azad', 'audio']];
  await joinRoom({ isPlaybackMuted: true });

  await setConnected(false);
  await setConnected(true);
  await joinRoom({ isPlaybackMuted: true });

  expect(webrtc.connections).toMatchObject([{ connectionState: 'closed' }, {}]);
  expect(listEnabledStates()).toEqual([false]);
});

test('publishes the same microphone again when the SFU loses the connection', async () => {
  await joinRoom(TALKING);

  await emitEvent(mediaEvents.connectionLost, { roomId, role: 'publisher' });
  await advanceTime(MAX_RETRY_DELAY_MS);

  expect(publish).toHaveBeenCalledTimes(2);
  expect(listSentTracks()[0]).toBe(webrtc.captures[0]!.track);
});

test('retries until the SFU is back', async () => {
  sfu.tracks = [['azad', 'audio']];
  subscribe.mockRejectedValue({ code: 'SFU_UNAVAILABLE' });
  await joinRoom();
  await advanceTime(60_000);
  const status = renderHook(useRoomMediaStatus).result;
  expect(status.current).toBe('reconnecting');

  subscribe.mockResolvedValue({ offer: buildOffer() });
  await advanceTime(MAX_RETRY_DELAY_MS);
  await setConnectionState('connected');

  expect(status.current).toBe('connected');
});

test('keeps a connection that ICE recovers', async () => {
  sfu.tracks = [['azad', 'audio']];
  await joinRoom();

  await setConnectionState('disconnected');
  await setConnectionState('connected');
  await advanceTime(CONNECT_TIMEOUT_MS + MAX_RETRY_DELAY_MS);

  expect(webrtc.connections).toHaveLength(1);
});

test('replaces a connection that stays disconnected', async () => {
  sfu.tracks = [['azad', 'audio']];
  await joinRoom();

  await setConnectionState('disconnected');
  await advanceTime(CONNECT_TIMEOUT_MS + MAX_RETRY_DELAY_MS);

  expect(webrtc.connections).toMatchObject([{ connectionState: 'closed' }, {}]);
});

test('opens no connection for an offer that arrives after leaving', async () => {
  sfu.tracks = [['azad', 'audio']];
  const { promise, resolve } = createDeferred();
  subscribe.mockReturnValue(promise);
  await joinRoom();

  stopRoomMedia();
  resolve({ offer: buildOffer() });
  await advanceTime(MAX_RETRY_DELAY_MS);

  expect(webrtc.connections).toEqual([]);
});
