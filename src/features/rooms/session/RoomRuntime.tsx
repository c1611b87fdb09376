import { useEffect } from 'react';

import { useNavigation } from '@react-navigation/native';

import { announceChanges } from './announceChanges';
import { startRoomConnection } from './roomConnection';
import { syncDeviceMedia } from './syncDeviceMedia';

/** Keeps a room running whichever screen is open. */
export function RoomRuntime(): null {
  const navigation = useNavigation();

  useEffect(() => startRoomConnection(), []);
  useEffect(() => syncDeviceMedia(), []);
  useEffect(
    () =>
      announceChanges({
        isRoomOnScreen: () => navigation.getState()?.routes.at(-1)?.name === 'VoiceRoom',
        openRoom: roomId => navigation.navigate('VoiceRoom', { roomId }, { pop: true }),
      }),
    [navigation],
  );
  return null;
}
