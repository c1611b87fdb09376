import { z } from 'zod';

const REPORT_INTERVAL_MS = 200;

export const youTubeReportSchema = z.union([
  /** A code of the IFrame Player API, or 0 when the API's script did not load. */
  z.object({ errorCode: z.number() }),
  z.object({
    reportedAtMs: z.number(),
    playerState: z.number(),
    positionSec: z.number(),
    durationSec: z.number(),
    isLive: z.boolean(),
  }),
]);

/**
 * A page that exposes YouTube's player as `player` and reports on it at a fixed interval. It starts
 * muted, so that "mute all" holds from the first frame. `videoId` must come from `parseVideoLink`.
 */
export function buildYouTubePage(videoId: string): string {
  return `<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="referrer" content="strict-origin-when-cross-origin">
<style>html, body, #video { width: 100%; height: 100%; margin: 0; background: black; overflow: hidden }</style>
<div id="video"></div>
<script>
  var player, errorCode;
  function onYouTubeIframeAPIReady() {
    new YT.Player('video', {
      host: 'https://www.youtube-nocookie.com',
      videoId: ${JSON.stringify(videoId)},
      playerVars: { controls: 0, disablekb: 1, fs: 0, playsinline: 1, rel: 0 },
      events: {
        onReady: function (event) { player = event.target; player.mute(); },
        onError: function (event) { errorCode = event.data; },
      },
    });
  }
  function buildReport() {
    if (errorCode !== undefined) return { errorCode: errorCode };
    return player && {
      reportedAtMs: Date.now(),
      playerState: player.getPlayerState(),
      positionSec: player.getCurrentTime(),
      durationSec: player.getDuration(),
      isLive: Boolean(player.getVideoData().isLive),
    };
  }
  setInterval(function () {
    var report = buildReport();
    if (report && window.ReactNativeWebView) ReactNativeWebView.postMessage(JSON.stringify(report));
  }, ${REPORT_INTERVAL_MS});
</script>
<script src="https://www.youtube.com/iframe_api" onerror="errorCode = 0"></script>`;
}
