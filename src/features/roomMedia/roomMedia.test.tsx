import { act, render, renderHook, screen } from '@testing-library/react-native';

import { mediaCommands, mediaEvents, type MediaKind } from '@diwan/contract';

import {
  flipCamera,
  onCaptureError,
  ParticipantVideo,
  startRoomMedia,
  stopRoomMedia,
  updateRoomMedia,
  useActiveSpeakerId,
  useIsSpeaking,
  useRoomMediaStatus,
  type RoomMediaIntent,
} from '.';
import { buildAccount } from '../../../test/app/builders';
import { createFakePlatform } from '../../../test/app/fakes';
import { createWebRtc, FakeCapture } from '../../../test/app/fakes/webrtc';
import {
  emitEvent,
  mockCommand,
  resetFakeServer,
  setConnected,
} from '../../../test/app/fakeServer';
import { createSocket } from '../../api/socketClient';
import { setPlatform } from '../../platform';
import { AccountContext } from '../../store';
import { useMediaStore } from './mediaStore';
import { CONNECT_TIMEOUT_MS } from './Peer';
import { MAX_RETRY_DELAY_MS } from './PeerSupervisor';
import { SPEAKING_TIMEOUT_MS } from './trackSpeakers';

const roomId = 'room';
const account = buildAccount();
const LISTENING: RoomMediaIntent = {
  isSeated: false,
  isMicrophoneOpen: false,
  isCameraOn: false,
  audioMode: 'speech',
  isPlaybackMuted: false,
  silencedUserIds: [],
  isVideoReceived: true,
};
const TALKING = { isSeated: true, isMicrophoneOpen: true };

let webrtc: ReturnType<typeof createWebRtc>;
let roomTracks: [userId: string, kind: MediaKind][];
let subscribe: jest.Mock;
let publish: jest.Mock;

function buildOffer() {
  const tracks = roomTracks.map(([userId, kind], index) => ({ userId, kind, mid: String(index) }));
  const sdp = tracks.map(({ mid }) => `a=mid:${mid}`).join('\n');
  return tracks.length > 0 ? { sdp, tracks, iceServers: [] } : null;
}

function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function setIntent(changes: Partial<RoomMediaIntent>) {
  await act(async () => updateRoomMedia({ ...LISTENING, ...changes }));
  await advanceTime();
}

async function joinRoom(intent: Partial<RoomMediaIntent> = {}) {
  await setIntent(intent);
  await act(async () => startRoomMedia(roomId));
  await advanceTime();
}

async function setRoomTracks(tracks: typeof roomTracks) {
  roomTracks = tracks;
  await emitEvent(mediaEvents.tracksChanged, { roomId });
  await advanceTime();
}

function getConnection() {
  return webrtc.connections.at(-1)!;
}

function setConnectionState(state: string) {
  return act(async () => getConnection().setConnectionState(state));
}

function listEnabledStates() {
  return getConnection()
    .getTransceivers()
    .map(({ receiver }) => receiver.track.enabled);
}

function listSentTracks() {
  return getConnection()
    .getTransceivers()
    .map(({ sender }) => sender.track);
}

function emitSpeaking(userId: string, isSpeaking: boolean) {
  return emitEvent(mediaEvents.speaking, { roomId, userId, isSpeaking });
}

function renderVideo(userId: string) {
  render(
    <AccountContext value={account}>
      <ParticipantVideo userId={userId} />
    </AccountContext>,
  );
}

beforeEach(async () => {
  jest.useFakeTimers();
  webrtc = createWebRtc();
  setPlatform({ ...createFakePlatform(), webrtc });
  createSocket('https://diwan.example');
  await setConnected(true);
  roomTracks = [];
  subscribe = mockCommand(mediaCommands.subscribe, () => ({ offer: buildOffer() }));
  publish = mockCommand(mediaCommands.publish, { sdp: 'answer' });
  mockCommand(mediaCommands.answer);
  mockCommand(mediaCommands.getIceServers, []);
});

afterEach(async () => {
  await act(async () => {
    stopRoomMedia();
    useMediaStore.setState(useMediaStore.getInitialState());
  });
  resetFakeServer();
  jest.useRealTimers();
});

describe('listening', () => {
  beforeEach(() => void (roomTracks = [['azad', 'audio']]));

  test('never opens the microphone', async () => {
    await joinRoom();

    expect(listEnabledStates()).toEqual([true]);
    expect(webrtc.captures).toEqual([]);
  });

  test('mute all silences the speakers without waiting for anything', async () => {
    await joinRoom();

    updateRoomMedia({ ...LISTENING, isPlaybackMuted: true });

    expect(listEnabledStates()).toEqual([false]);
  });

  test('mute all covers a later speaker before the SFU gets the answer', async () => {
    await joinRoom({ isPlaybackMuted: true });
    const answer = mockCommand(mediaCommands.answer, listEnabledStates);

    await setRoomTracks([...roomTracks, ['berivan', 'audio']]);

    expect(answer).toHaveLastReturnedWith([false, false]);
  });

  test('mute all leaves video running', async () => {
    roomTracks.push(['azad', 'video']);

    await joinRoom({ isPlaybackMuted: true });

    expect(listEnabledStates()).toEqual([false, true]);
  });

  test('a silenced speaker stays silent on whichever m-line she arrives', async () => {
    await joinRoom({ silencedUserIds: ['berivan'] });

    await setRoomTracks([
      ['berivan', 'audio'],
      ['azad', 'audio'],
    ]);

    expect(listEnabledStates()).toEqual([false, true]);
  });

  test('the data saver asks the server for no video', async () => {
    await joinRoom();

    await setIntent({ isVideoReceived: false });

    expect(subscribe).toHaveBeenLastCalledWith({
      roomId,
      isNewConnection: false,
      isVideoReceived: false,
    });
  });

  test("shows a speaker's video only while the track exists", async () => {
    await joinRoom();
    renderVideo('azad');

    await setRoomTracks([...roomTracks, ['azad', 'video']]);
    expect(screen.getByTestId('video')).toBeOnTheScreen();

    await setRoomTracks([['azad', 'audio']]);
    expect(screen.queryByTestId('video')).toBeNull();
  });
});

describe('speaking', () => {
  test('a muted seat connects without opening the microphone', async () => {
    await joinRoom({ isSeated: true });

    expect(publish).toHaveBeenCalledTimes(1);
    expect(webrtc.captures).toEqual([]);
  });

  test('an unmute sends the microphone without renegotiating', async () => {
    await joinRoom({ isSeated: true });

    await setIntent(TALKING);

    expect(listSentTracks()).toEqual([{ enabled: true }, null]);
    expect(publish).toHaveBeenCalledTimes(1);
  });

  test('a mute disables the track and keeps the microphone', async () => {
    await joinRoom(TALKING);

    await setIntent({ isSeated: true });

    expect(webrtc.captures).toMatchObject([{ isReleased: false, track: { enabled: false } }]);
  });

  test.each([
    ['stepping down', () => setIntent({})],
    ['leaving', () => act(async () => stopRoomMedia())],
  ])('%s releases the microphone, the camera and the connection', async (_action, endSeat) => {
    await joinRoom({ ...TALKING, isCameraOn: true });

    await endSeat();

    expect(webrtc.captures).toMatchObject([{ isReleased: true }, { isReleased: true }]);
    expect(getConnection().connectionState).toBe('closed');
  });

  test('releases a microphone that opens after the seat was lost', async () => {
    const { promise, resolve } = createDeferred<FakeCapture>();
    jest.spyOn(webrtc, 'captureMicrophone').mockReturnValue(promise);
    await joinRoom(TALKING);
    await setIntent({});

    resolve(new FakeCapture('speech'));
    await advanceTime();

    expect((await promise).isReleased).toBe(true);
  });

  test('the next room starts with the microphone closed', async () => {
    await joinRoom(TALKING);
    stopRoomMedia();

    startRoomMedia('next room');
    await advanceTime();

    expect(webrtc.captures).toMatchObject([{ isReleased: true }]);
  });

  test('music mode captures and publishes again', async () => {
    await joinRoom(TALKING);

    await setIntent({ ...TALKING, audioMode: 'music' });

    expect(webrtc.captures).toMatchObject([
      { setting: 'speech', isReleased: true },
      { setting: 'music', isReleased: false },
    ]);
    expect(listSentTracks()[0]).toBe(webrtc.captures[1]!.track);
    expect(publish).toHaveBeenCalledTimes(2);
  });

  test('reports a refused microphone once per unmute', async () => {
    jest.spyOn(webrtc, 'captureMicrophone').mockRejectedValue(new Error('Permission denied'));
    const listener = jest.fn();
    const unsubscribe = onCaptureError(listener);

    await joinRoom(TALKING);
    await setIntent({ ...TALKING, isPlaybackMuted: true });
    await setIntent({ isSeated: true });
    await setIntent(TALKING);
    unsubscribe();

    expect(listener.mock.calls).toEqual([['microphone'], ['microphone']]);
  });

  test('a flip sends the back camera, unmirrored', async () => {
    await joinRoom({ isSeated: true, isCameraOn: true });
    renderVideo(account.id);
    expect(screen.getByTestId('mirrored-video')).toBeOnTheScreen();

    await act(async () => flipCamera());
    await advanceTime();

    expect(webrtc.captures).toMatchObject([{ isReleased: true }, { setting: 'back' }]);
    expect(listSentTracks()[1]).toBe(webrtc.captures[1]!.track);
    expect(screen.getByTestId('video')).toBeOnTheScreen();
  });
});

describe('recovery', () => {
  test('a room without speakers counts as connected', async () => {
    await joinRoom();

    expect(renderHook(useRoomMediaStatus).result.current).toBe('connected');
  });

  test('a repeated join on the same socket keeps the connection', async () => {
    roomTracks = [['azad', 'audio']];
    await joinRoom();

    await joinRoom();

    expect(webrtc.connections).toMatchObject([{ connectionState: 'new' }]);
  });

  test('a rejoin on a new socket restores playback with mute all still on', async () => {
    roomTracks = [['azad', 'audio']];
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
    roomTracks = [['azad', 'audio']];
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
    roomTracks = [['azad', 'audio']];
    await joinRoom();

    await setConnectionState('disconnected');
    await setConnectionState('connected');
    await advanceTime(CONNECT_TIMEOUT_MS + MAX_RETRY_DELAY_MS);

    expect(webrtc.connections).toHaveLength(1);
  });

  test('replaces a connection that stays disconnected', async () => {
    roomTracks = [['azad', 'audio']];
    await joinRoom();

    await setConnectionState('disconnected');
    await advanceTime(CONNECT_TIMEOUT_MS + MAX_RETRY_DELAY_MS);

    expect(webrtc.connections).toMatchObject([{ connectionState: 'closed' }, {}]);
  });

  test('opens no connection for an offer that arrives after leaving', async () => {
    roomTracks = [['azad', 'audio']];
    const { promise, resolve } = createDeferred();
    subscribe.mockReturnValue(promise);
    await joinRoom();

    stopRoomMedia();
    resolve({ offer: buildOffer() });
    await advanceTime(MAX_RETRY_DELAY_MS);

    expect(webrtc.connections).toEqual([]);
  });
});

describe('speaking state', () => {
  test("an event renders only that speaker's caller", async () => {
    await joinRoom();
    const useOtherSpeaker = jest.fn(() => useIsSpeaking('berivan'));
    renderHook(useOtherSpeaker);
    const { result } = renderHook(() => useIsSpeaking('azad'));

    await emitSpeaking('azad', true);

    expect(result.current).toBe(true);
    expect(useOtherSpeaker).toHaveBeenCalledTimes(1);
  });

  test('expires without a repeated event', async () => {
    await joinRoom();
    const { result } = renderHook(() => useIsSpeaking('azad'));
    await emitSpeaking('azad', true);

    await advanceTime(SPEAKING_TIMEOUT_MS);

    expect(result.current).toBe(false);
  });

  test('the active speaker changes only when she stops', async () => {
    await joinRoom();
    const { result } = renderHook(useActiveSpeakerId);

    await emitSpeaking('azad', true);
    await emitSpeaking('berivan', true);
    await emitSpeaking('azad', true);
    expect(result.current).toBe('azad');

    await emitSpeaking('azad', false);
    expect(result.current).toBe('berivan');
  });
});

function createDeferred<Value = unknown>() {
  let resolve!: (value: Value) => void;
  const promise = new Promise<Value>(resolvePromise => (resolve = resolvePromise));
  return { promise, resolve };
}
