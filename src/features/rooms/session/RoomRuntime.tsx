import { useEffect } from 'react';

import { useNavigation } from '@react-navigation/native';

import { setApprovedVideo } from '../../watch';
import { announceChanges } from './announceChanges';
import { startRoomConnection } from './roomConnection';
import { useRoomStore } from './roomStore';
import { syncDeviceMedia } from './syncDeviceMedia';

/** Keeps a room running whichever screen is open. */
export function RoomRuntime(): null {
  const navigation = useNavigation();
  const currentRoomId = useRoomStore(state => state.roomId);

  useEffect(() => startRoomConnection(), []);
  useEffect(() => syncDeviceMedia(), []);
  // The approval of a video carries over to no other room and no other account.
  useEffect(() => () => setApprovedVideo(null), [currentRoomId]);
  useEffect(
    () =>
      announceChanges({
        isRoomOnScreen: () => navigation.getState()?.routes.at(-1)?.name === 'VoiceRoom',
        openRoom: roomId => navigation.navigate('VoiceRoom', { roomId }),
      }),
    [navigation],
  );
  return null;
}
