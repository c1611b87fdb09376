// Importing this file registers hooks that run the media engine on a fake socket and fake WebRTC.
import { act, render } from '@testing-library/react-native';

import { mediaCommands, mediaEvents, type MediaKind } from '@diwan/contract';

import { createSocket } from '../../src/api/socketClient';
import {
  ParticipantVideo,
  startRoomMedia,
  stopRoomMedia,
  updateRoomMedia,
  type RoomMediaIntent,
} from '../../src/features/roomMedia';
import { useMediaStore } from '../../src/features/roomMedia/mediaStore';
import { setPlatform } from '../../src/platform';
import { AccountContext } from '../../src/store';
import { buildAccount } from './builders';
import { createFakePlatform } from './fakes';
import { createWebRtc } from './fakes/webrtc';
import { emitEvent, mockCommand, resetFakeServer, setConnected } from './fakeServer';

export const roomId = 'room';
export const account = buildAccount();
export const LISTENING: RoomMediaIntent = {
  isSeated: false,
  isMicrophoneOpen: false,
  isCameraOn: false,
  audioMode: 'speech',
  isPlaybackMuted: false,
  silencedUserIds: [],
  isVideoReceived: true,
};
export const TALKING = { isSeated: true, isMicrophoneOpen: true };

export let webrtc: ReturnType<typeof createWebRtc>;
/** What the fake server offers. Assign it to change the tracks without an event. */
export const sfu = { tracks: [] as [userId: string, kind: MediaKind][] };
export let subscribe: jest.Mock;
export let publish: jest.Mock;

export function buildOffer() {
  const tracks = sfu.tracks.map(([userId, kind], index) => ({ userId, kind, mid: String(index) }));
  const sdp = tracks.map(({ mid }) => `a=mid:${mid}`).join('\n');
  return tracks.length > 0 ? { sdp, tracks, iceServers: [] } : null;
}

export function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function setIntent(changes: Partial<RoomMediaIntent>) {
  await act(async () => updateRoomMedia({ ...LISTENING, ...changes }));
  await advanceTime();
}

export async function joinRoom(intent: Partial<RoomMediaIntent> = {}) {
  await setIntent(intent);
  await act(async () => startRoomMedia(roomId));
  await advanceTime();
}

export async function setRoomTracks(tracks: typeof sfu.tracks) {
  sfu.tracks = tracks;
  await emitEvent(mediaEvents.tracksChanged, { roomId });
  await advanceTime();
}

export function getConnection() {
  return webrtc.connections.at(-1)!;
}

export function setConnectionState(state: string) {
  return act(async () => getConnection().setConnectionState(state));
}

export function listEnabledStates() {
  return getConnection()
    .getTransceivers()
    .map(({ receiver }) => receiver.track.enabled);
}

export function listSentTracks() {
  return getConnection()
    .getTransceivers()
    .map(({ sender }) => sender.track);
}

export function emitSpeaking(userId: string, isSpeaking: boolean) {
  return emitEvent(mediaEvents.speaking, { roomId, userId, isSpeaking });
}

export function renderVideo(userId: string) {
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
  sfu.tracks = [];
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

export function createDeferred<Value = unknown>() {
  let resolve!: (value: Value) => void;
  const promise = new Promise<Value>(resolvePromise => (resolve = resolvePromise));
  return { promise, resolve };
}
