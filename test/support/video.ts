import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

export const CLIP_URL = 'https://videos.example.org/clip.webm';
export const YOUTUBE_URL = 'https://youtu.be/Ab3_dE-6gH9';

/** Five minutes of VP9: a room background with a running timestamp. */
const CLIP = readFileSync(path.join(__dirname, '../fixtures/clip.webm'));

/** Answers `CLIP_URL` from the local file, with the byte ranges that seeking needs. */
export function serveClip(page: Page) {
  return page.route(CLIP_URL, route => {
    const start = Number(/bytes=(\d+)/.exec(route.request().headers().range ?? '')?.[1] ?? 0);
    return route.fulfill({
      status: 206,
      contentType: 'video/webm',
      headers: {
        'accept-ranges': 'bytes',
        'content-range': `bytes ${start}-${CLIP.length - 1}/${CLIP.length}`,
      },
      body: CLIP.subarray(start),
    });
  });
}

/** A stand-in for the parts of YouTube's IFrame Player API that the app calls. It plays the clip. */
export async function serveYouTubeStandIn(page: Page, { errorCode }: { errorCode?: number } = {}) {
  await serveClip(page);
  const body = `
    window.YT = { Player: function (elementId, { events }) {
      if (${errorCode}) return events.onError({ data: ${errorCode} });
      const video = Object.assign(document.createElement('video'), { id: elementId, src: '${CLIP_URL}' });
      document.getElementById(elementId).replaceWith(video);
      video.onloadedmetadata = () => events.onReady({ target: {
        playVideo: () => video.play().catch(() => {}),
        pauseVideo: () => video.pause(),
        seekTo: seconds => (video.currentTime = seconds),
        mute: () => (video.muted = true),
        unMute: () => (video.muted = false),
        getPlayerState: () => (video.paused ? 2 : video.seeking ? 3 : 1),
        getCurrentTime: () => video.currentTime,
        getDuration: () => video.duration,
        getVideoData: () => ({ isLive: false }),
      } });
    } };
    onYouTubeIframeAPIReady();`;
  await page.route('https://www.youtube.com/iframe_api', route =>
    route.fulfill({ contentType: 'text/javascript', body }),
  );
}
