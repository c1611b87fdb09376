import { useRef, type PropsWithChildren, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import VolumeX from 'lucide-react-native/icons/volume-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { canModerateRoom } from '@diwan/contract';

import { Pill } from '../../../components';
import { useTranslation } from '../../../locale';
import { Entrances, FloatingReactions, RoomEffectLayer } from '../../roomEffects';
import { WatchPlayer } from '../../watch';
import { SeatGrid } from '../seats/SeatGrid';
import {
  selectIsPlaybackSilenced,
  selectOwnRole,
  useIsInputPaused,
  useRoomStore,
} from '../session/roomStore';
import { useSnapshot } from '../session/useSnapshot';
import { RoomSheets } from '../sheets/RoomSheets';
import { ChatStrip } from './ChatStrip';
import { useStyles } from './LiveRoom.styles';
import { RoomControls } from './RoomControls';
import { RoomHeader } from './RoomHeader';
import { PinnedNotice, RoomToolbar } from './RoomToolbar';
import { useStopHiddenCamera } from './useStopHiddenCamera';

function PausableArea({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return <View style={[styles.body, useIsInputPaused() && styles.paused]}>{children}</View>;
}

/** Scrolls where the screen is too short for it. While a video is shared, it shows the player. */
function Stage({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const isWatching = useSnapshot(({ watchState }) => watchState !== null);
  const revealPlayer = (): void => {
    if (isWatching) scrollRef.current?.scrollToEnd();
  };
  return (
    <ScrollView
      ref={scrollRef}
      bounces={false}
      onLayout={revealPlayer}
      onContentSizeChange={revealPlayer}
      style={styles.stage}
    >
      {children}
    </ScrollView>
  );
}

function SharedPlayer({ roomId }: { roomId: string }): ReactElement | null {
  const styles = useStyles();
  const watchState = useSnapshot(snapshot => snapshot.watchState);
  const canControl = canModerateRoom(useRoomStore(selectOwnRole));
  const isPlaybackMuted = useRoomStore(selectIsPlaybackSilenced);
  return (
    watchState && (
      <View style={styles.watch}>
        <WatchPlayer
          roomId={roomId}
          watchState={watchState}
          canControl={canControl}
          isPlaybackMuted={isPlaybackMuted}
        />
      </View>
    )
  );
}

function StatusPills(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isReconnecting = useRoomStore(state => state.status === 'rejoining');
  const isPlaybackMuted = useRoomStore(state => state.isPlaybackMuted);
  return (
    <View role="status" aria-live="polite">
      {isReconnecting && (
        <Pill
          tone="inverse"
          icon={WifiOff}
          label={t('common.reconnecting')}
          style={styles.status}
        />
      )}
      {isPlaybackMuted && (
        <Pill tone="inverse" icon={VolumeX} label={t('rooms.allMuted')} style={styles.status} />
      )}
    </View>
  );
}

function Effects({ roomId }: { roomId: string }): ReactElement {
  return (
    <RoomEffectLayer roomId={roomId} isPlaybackMuted={useRoomStore(selectIsPlaybackSilenced)} />
  );
}

/** Reads no room state itself: each part subscribes to its own slice. */
export function LiveRoom({ roomId }: { roomId: string }): ReactElement {
  const styles = useStyles();
  useStopHiddenCamera();
  return (
    <>
      <RoomHeader />
      <PausableArea>
        <Stage>
          <SeatGrid />
          <RoomToolbar />
          <PinnedNotice />
          <SharedPlayer roomId={roomId} />
        </Stage>
        <View style={styles.chat}>
          <Entrances roomId={roomId} />
          <ChatStrip />
          <FloatingReactions roomId={roomId} />
        </View>
      </PausableArea>
      <StatusPills />
      <RoomControls />
      <Effects roomId={roomId} />
      <RoomSheets roomId={roomId} />
    </>
  );
}
