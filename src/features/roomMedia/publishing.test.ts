import { act, screen } from '@testing-library/react-native';

import { flipCamera, onCaptureError, startRoomMedia, stopRoomMedia } from '.';
import { FakeCapture } from '../../../test/app/fakes/webrtc';
import {
  account,
  advanceTime,
  createDeferred,
  getConnection,
  joinRoom,
  listSentTracks,
  publish,
  renderVideo,
  setIntent,
  TALKING,
  webrtc,
} from '../../../test/app/roomMediaHarness';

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
