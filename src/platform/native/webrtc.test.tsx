import { NativeModules } from 'react-native';

import { render, screen } from '@testing-library/react-native';

import type { WebRtc } from '../webrtc';

// The library's JavaScript runs for real, above a mock of its native module.
const nativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getUserMedia: jest.fn((constraints, onSuccess) => {
    const kind = constraints.audio ? 'audio' : 'video';
    onSuccess('local-stream', [{ id: 'local-track', kind, enabled: true, remote: false }]);
  }),
  mediaStreamAddTrack: jest.fn(),
  mediaStreamCreate: jest.fn(),
  mediaStreamRelease: jest.fn(),
  mediaStreamRemoveTrack: jest.fn(),
  mediaStreamTrackRelease: jest.fn(),
  mediaStreamTrackSetEnabled: jest.fn(),
  peerConnectionClose: jest.fn(),
  peerConnectionInit: jest.fn(() => true),
};

let webrtc: WebRtc;
let library: typeof import('react-native-webrtc');

beforeAll(() => {
  // The library logs every call.
  jest.spyOn(console, 'log').mockImplementation(() => {});
  NativeModules.WebRTCModule = nativeModule;
  library = jest.requireActual('react-native-webrtc');
  webrtc = jest.requireActual('./webrtc').createWebRtc();
});

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(library.permissions, 'request').mockResolvedValue(true);
});

function receiveVideoTrack() {
  const connection = webrtc.createPeerConnection([], jest.fn());
  const track = new library.MediaStreamTrack({ id: 'remote-track', kind: 'video', remote: true });
  jest.spyOn(connection, 'getReceivers').mockReturnValue([{ track }]);
  connection.ontrack();
  return { connection, track };
}

test('passes the TURN servers to the native connection', () => {
  const iceServers = [{ urls: ['turn:turn.diwan.example'], username: 'name', credential: 'key' }];

  webrtc.createPeerConnection(iceServers, jest.fn());

  expect(nativeModule.peerConnectionInit).toHaveBeenCalledWith(
    { iceServers, bundlePolicy: 'max-bundle' },
    expect.any(Number),
  );
});

test('captures music with echo cancellation and without noise suppression', async () => {
  await webrtc.captureMicrophone(false);

  expect(nativeModule.getUserMedia.mock.lastCall![0]).toMatchObject({
    audio: { googEchoCancellation: true, googNoiseSuppression: false },
  });
});

test('captures the back camera', async () => {
  await webrtc.captureCamera('back');

  expect(nativeModule.getUserMedia.mock.lastCall![0]).toMatchObject({
    video: { facingMode: 'environment' },
  });
});

test('rejects a capture when the permission is refused', async () => {
  jest.spyOn(library.permissions, 'request').mockResolvedValue(false);

  await expect(webrtc.captureMicrophone(true)).rejects.toMatchObject({ name: 'SecurityError' });
});

test('a release frees the native track', async () => {
  const capture = await webrtc.captureMicrophone(true);

  capture.release();

  expect(nativeModule.mediaStreamTrackRelease).toHaveBeenCalledWith('local-track');
});

test('silences a remote audio track on its connection', () => {
  const trackInfo = {
    id: 'voice',
    kind: 'audio',
    enabled: true,
    remote: true,
    peerConnectionId: 7,
  };

  webrtc.setTrackAudible(new library.MediaStreamTrack(trackInfo), false);

  expect(nativeModule.mediaStreamTrackSetEnabled).toHaveBeenCalledWith(7, 'voice', false);
});

test('shows a remote video track through a stream of its own', () => {
  const { track } = receiveVideoTrack();

  render(<webrtc.VideoView track={track} isMirrored={false} />);

  const [streamId, , trackId] = nativeModule.mediaStreamAddTrack.mock.lastCall;
  expect(trackId).toBe('remote-track');
  expect(screen.root.props.streamURL).toBe(streamId);
});

test('releases the video streams before it closes their connection', () => {
  const { connection } = receiveVideoTrack();

  connection.close();

  expect(nativeModule.mediaStreamRelease.mock.invocationCallOrder[0]).toBeLessThan(
    nativeModule.peerConnectionClose.mock.invocationCallOrder[0]!,
  );
});
