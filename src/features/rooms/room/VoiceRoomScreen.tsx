import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BlurView } from 'expo-blur';

import { Screen } from '../../../components';
import type { ScreenProps } from '../../../navigation/AppFeature';
import { addOpacity, DarkTheme, useTheme } from '../../../theme';
import { RoomBackdrop } from '../../roomEffects';
import { useRoomStore } from '../session/roomStore';
import { LiveRoom } from './LiveRoom';
import { RoomExitState, RoomJoinState } from './RoomEntryStates';
import { useRoomEntry } from './useRoomEntry';

const DIMMED_OPACITY = 0.6;

function VoiceRoom({ roomId }: { roomId: string }): ReactElement {
  useRoomEntry(roomId);
  const { roomTint } = useTheme();
  const background = useRoomStore(({ snapshot }) =>
    snapshot?.details.id === roomId ? snapshot.details.background : undefined,
  );
  const exitReason = useRoomStore(state => (state.roomId === roomId ? state.exitReason : null));
  const isLive = background !== undefined && !exitReason;

  const backdrop = (
    <>
      {background && <RoomBackdrop background={background} />}
      {!isLive && background && <BlurView tint="dark" style={StyleSheet.absoluteFill} />}
      {!isLive && (
        <View
          style={[
            StyleSheet.absoluteFill,
            { backgroundColor: addOpacity(roomTint, DIMMED_OPACITY) },
          ]}
        />
      )}
    </>
  );
  return (
    <Screen backdrop={backdrop}>
      {isLive && <LiveRoom roomId={roomId} />}
      {!isLive &&
        (exitReason ? <RoomExitState reason={exitReason} /> : <RoomJoinState roomId={roomId} />)}
    </Screen>
  );
}

export function VoiceRoomScreen({ route }: ScreenProps<'VoiceRoom'>): ReactElement {
  const { roomId } = route.params;
  return (
    <DarkTheme>
      <VoiceRoom key={roomId} roomId={roomId} />
    </DarkTheme>
  );
}
