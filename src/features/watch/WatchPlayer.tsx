import { memo, useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import Link2Off from 'lucide-react-native/icons/link-2-off';
import MonitorPlay from 'lucide-react-native/icons/monitor-play';
import Play from 'lucide-react-native/icons/play';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { parseVideoLink, type VideoSource, type WatchState } from '@diwan/contract';

import { useTranslation } from '../../locale';
import { useTheme } from '../../theme';
import { setApprovedVideo, useIsVideoApproved } from './approvedVideo';
import { ControlBar } from './ControlBar';
import { FilePlayer } from './FilePlayer';
import type { PlayerFailure, PlayerHandle } from './player';
import { Stage, StageMessage } from './Stage';
import { useSyncedPlayback } from './useSyncedPlayback';
import { useStyles } from './WatchPlayer.styles';
import { YouTubePlayer } from './YouTubePlayer';

interface WatchPlayerProps {
  roomId: string;
  watchState: WatchState;
  /** True for the owner and moderators. */
  canControl: boolean;
  isPlaybackMuted: boolean;
}

interface LoadedVideoProps extends WatchPlayerProps {
  source: VideoSource;
  onFailure: (failure: PlayerFailure) => void;
}

function LoadedVideo({
  source,
  onFailure,
  isPlaybackMuted,
  ...props
}: LoadedVideoProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { color } = useTheme();
  const playerRef = useRef<PlayerHandle>(null);
  const progress = useSyncedPlayback(playerRef, props.watchState);
  const playerProps = { isMuted: isPlaybackMuted, onFailure };
  // YouTube draws its own spinner while it buffers.
  const isWaiting = !progress || (progress.isBuffering && source.kind === 'file');

  return (
    <>
      <Stage>
        {source.kind === 'youtube' ? (
          <YouTubePlayer ref={playerRef} videoId={source.videoId} {...playerProps} />
        ) : (
          <FilePlayer ref={playerRef} url={source.url} {...playerProps} />
        )}
        {isWaiting && (
          <ActivityIndicator
            aria-label={t('common.loading')}
            size="large"
            color={color.onArt}
            style={styles.spinner}
          />
        )}
      </Stage>
      <ControlBar {...props} isLoaded progress={progress} />
    </>
  );
}

function CardContent(props: WatchPlayerProps): ReactElement {
  const { t } = useTranslation();
  const { url } = props.watchState;
  const source = parseVideoLink(url);
  const isApproved = useIsVideoApproved(url);
  const [failure, setFailure] = useState<PlayerFailure>();
  if (source && isApproved && !failure)
    return <LoadedVideo {...props} source={source} onFailure={setFailure} />;

  const site = source?.hostname;
  return (
    <>
      {!source && (
        <StageMessage
          icon={Link2Off}
          title={t('watch.unsupported.title')}
          message={t('watch.unsupported.message')}
        />
      )}
      {source && !failure && (
        <StageMessage
          icon={MonitorPlay}
          title={t('watch.title')}
          message={t('watch.consent', { site })}
          action={{ label: t('watch.load'), icon: Play, onPress: () => setApprovedVideo(url) }}
        />
      )}
      {failure && (
        <StageMessage
          icon={TriangleAlert}
          title={t(`watch.${failure}.title`)}
          message={t(`watch.${failure}.message`, { site })}
          action={
            failure === 'loadFailed'
              ? { label: t('common.retry'), onPress: () => setFailure(undefined) }
              : undefined
          }
        />
      )}
      <ControlBar {...props} />
    </>
  );
}

/** The room's shared video. It contacts no site until the member taps to load it. */
export const WatchPlayer = memo(function WatchPlayer(props: WatchPlayerProps): ReactElement {
  return (
    <View style={useStyles().card}>
      <CardContent key={props.watchState.url} {...props} />
    </View>
  );
});
