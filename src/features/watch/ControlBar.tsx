import type { ReactElement } from 'react';

import MonitorPlay from 'lucide-react-native/icons/monitor-play';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import X from 'lucide-react-native/icons/x';

import { MAX_VIDEO_POSITION_SEC, watchCommands, type WatchState } from '@diwan/contract';

import { sendCommand, useIsConnected } from '../../api';
import {
  Column,
  Icon,
  IconButton,
  Row,
  showErrorToast,
  Text,
  useAsyncAction,
  useConfirm,
} from '../../components';
import { useTranslation } from '../../locale';
import { setApprovedVideo } from './approvedVideo';
import { Timeline } from './Timeline';
import type { Progress } from './useSyncedPlayback';
import { useStyles } from './WatchPlayer.styles';

export interface ControlBarProps {
  roomId: string;
  watchState: WatchState;
  canControl: boolean;
  /** Whether this device has a player for the video. */
  isLoaded?: boolean;
  progress?: Progress;
}

type Playback = Partial<Pick<WatchState, 'playing' | 'positionSec'>>;

function setPlayback(roomId: string, playback: Playback): Promise<void> {
  return sendCommand(watchCommands.setPlayback, { roomId, ...playback }).catch(showErrorToast);
}

function PlayButton({ roomId, watchState, progress }: ControlBarProps): ReactElement {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const actions = {
    replay: { icon: RotateCcw, playback: { playing: true, positionSec: 0 } },
    pause: { icon: Pause, playback: { playing: false } },
    play: { icon: Play, playback: { playing: true } },
  };
  const toggle = watchState.playing ? 'pause' : 'play';
  const action = progress?.hasEnded ? 'replay' : toggle;
  return (
    <IconButton
      icon={actions[action].icon}
      isFilled={action !== 'replay'}
      tone="link"
      label={t(`watch.${action}`)}
      disabled={!isConnected}
      onPress={() => setPlayback(roomId, actions[action].playback)}
    />
  );
}

function StopButton({ roomId }: ControlBarProps): ReactElement {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const confirm = useConfirm();
  const [stopVideo] = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      icon: MonitorPlay,
      title: t('watch.stopTitle'),
      message: t('watch.stopMessage'),
      confirmLabel: t('watch.stop'),
      isDestructive: true,
    });
    if (isConfirmed) await sendCommand(watchCommands.stop, { roomId });
  });
  return (
    <IconButton
      icon={X}
      tone="plain"
      label={t('watch.stop')}
      disabled={!isConnected}
      onPress={stopVideo}
    />
  );
}

/** Sits under the picture: YouTube's terms allow nothing in front of its player. */
export function ControlBar(props: ControlBarProps): ReactElement {
  const { roomId, watchState, canControl, isLoaded, progress } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const isConnected = useIsConnected();
  const playingStatus = watchState.playing ? 'playing' : 'paused';
  const status = t(`watch.status.${progress?.hasEnded ? 'ended' : playingStatus}`);
  const seek = (positionSec: number): Promise<void> =>
    setPlayback(roomId, { positionSec: Math.min(positionSec, MAX_VIDEO_POSITION_SEC) });

  return (
    <Row gap="xxs" style={styles.bar}>
      {canControl ? (
        <PlayButton {...props} />
      ) : (
        <Column role="img" aria-label={status} style={styles.status}>
          <Icon icon={watchState.playing ? MonitorPlay : Pause} size={18} color="textMuted" />
        </Column>
      )}
      {progress?.durationSec ? (
        <Timeline
          positionSec={progress.positionSec}
          durationSec={progress.durationSec}
          onSeek={canControl && isConnected ? seek : undefined}
        />
      ) : (
        <Column isFlexible style={styles.timelineText}>
          <Text variant="label" color="textMuted" numberOfLines={1}>
            {status}
          </Text>
        </Column>
      )}
      {canControl && <StopButton {...props} />}
      {!canControl && isLoaded && (
        <IconButton
          icon={X}
          tone="plain"
          label={t('watch.unload')}
          onPress={() => setApprovedVideo(null)}
        />
      )}
    </Row>
  );
}
