import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';

import type { z } from 'zod';

import { useTranslation } from '../../locale';
import { getPlatform } from '../../platform';
import type { EmbedHandle } from '../../platform/videoEmbed';
import type { PlayerFailure, PlayerProps, PlayerStatus } from './player';
import { buildYouTubePage, youTubeReportSchema } from './youTubePage';

type StatusReport = Exclude<z.infer<typeof youTubeReportSchema>, { errorCode: number }>;

const PLAYER_STATES = { playing: 1, buffering: 3 };
const FAILURES_BY_ERROR_CODE: Record<number, PlayerFailure> = {
  2: 'videoUnavailable',
  100: 'videoUnavailable',
  101: 'embeddingDisabled',
  150: 'embeddingDisabled',
};
/** Where YouTube is filtered, its requests hang and no error ever arrives. */
const LOAD_TIMEOUT_MS = 45_000;

function convertToStatus(report: StatusReport): PlayerStatus {
  const isAdvancing = report.playerState === PLAYER_STATES.playing;
  const isBuffering = report.playerState === PLAYER_STATES.buffering;
  const elapsedSec = isAdvancing ? (Date.now() - report.reportedAtMs) / 1000 : 0;
  return {
    positionSec: report.positionSec + elapsedSec,
    // The duration can be 0 until playback has started, and until then there is nothing to seek in.
    durationSec: report.isLive || report.durationSec === 0 ? null : report.durationSec,
    isPlaying: isAdvancing || isBuffering,
    isBuffering,
  };
}

/** The page also runs YouTube's script, so its messages are not trusted. */
function parseReport(message: string): z.infer<typeof youTubeReportSchema> | undefined {
  try {
    return youTubeReportSchema.parse(JSON.parse(message));
  } catch {
    return undefined;
  }
}

export function YouTubePlayer({
  ref,
  videoId,
  isMuted,
  onFailure,
}: PlayerProps & { videoId: string }): ReactElement {
  const { t } = useTranslation();
  const { View: EmbedView } = getPlatform().videoEmbed;
  const embedRef = useRef<EmbedHandle>(null);
  const lastReport = useRef<StatusReport>(undefined);
  const [isReady, setIsReady] = useState(false);

  useImperativeHandle(ref, () => ({
    getStatus: () => lastReport.current && convertToStatus(lastReport.current),
    play: () => embedRef.current?.runScript('player.playVideo()'),
    pause: () => embedRef.current?.runScript('player.pauseVideo()'),
    seek: positionSec => embedRef.current?.runScript(`player.seekTo(${positionSec}, true)`),
  }));

  useEffect(() => {
    if (isReady) embedRef.current?.runScript(isMuted ? 'player.mute()' : 'player.unMute()');
  }, [isReady, isMuted]);

  const reportTimeout = useEffectEvent(() => onFailure('loadFailed'));
  useEffect(() => {
    if (isReady) return undefined;
    const timer = setTimeout(() => reportTimeout(), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isReady]);

  function handleMessage(message: string): void {
    const report = parseReport(message);
    if (!report) return;
    if ('errorCode' in report)
      return onFailure(FAILURES_BY_ERROR_CODE[report.errorCode] ?? 'loadFailed');
    lastReport.current = report;
    setIsReady(true);
  }

  return (
    <EmbedView
      ref={embedRef}
      html={buildYouTubePage(videoId)}
      label={t('watch.youTubePlayer')}
      onMessage={handleMessage}
      onError={() => onFailure('loadFailed')}
    />
  );
}
