import { screen } from '@testing-library/react-native';

import { mediaCommands } from '@diwan/contract';

import { updateRoomMedia } from '.';
import { mockCommand } from '../../../test/app/fakeServer';
import {
  joinRoom,
  listEnabledStates,
  LISTENING,
  renderVideo,
  roomId,
  setIntent,
  setRoomTracks,
  sfu,
  subscribe,
  webrtc,
} from '../../../test/app/roomMediaHarness';

beforeEach(() => void (sfu.tracks = [['azad', 'audio']]));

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

  await setRoomTracks([...sfu.tracks, ['berivan', 'audio']]);

  expect(answer).toHaveLastReturnedWith([false, false]);
});

test('mute all leaves video running', async () => {
  sfu.tracks.push(['azad', 'video']);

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

  await setRoomTracks([...sfu.tracks, ['azad', 'video']]);
  expect(screen.getByTestId('video')).toBeOnTheScreen();

  await setRoomTracks([['azad', 'audio']]);
  expect(screen.queryByTestId('video')).toBeNull();
});
