import { getExpectedPositionSec, parseVideoLink, type WatchState } from '@diwan/contract';

import { AppError } from '../../core';

/** The link is only parsed. The server never requests it. */
export function createWatchState(link: string, now: Date): WatchState {
  const source = parseVideoLink(link);
  if (!source) {
    const message = 'link must be a YouTube video or an HTTPS URL of a video file';
    throw new AppError('UNSUPPORTED_VIDEO_LINK', message);
  }
  const { url, startSeconds } = source;
  return { url, playing: false, positionSec: startSeconds, updatedAt: now.toISOString() };
}

export function applyPlayback(
  current: WatchState | null,
  { playing, positionSec }: Partial<Pick<WatchState, 'playing' | 'positionSec'>>,
  now: Date,
): WatchState {
  if (!current) throw new AppError('NO_VIDEO', 'The room has no video');
  return {
    url: current.url,
    playing: playing ?? current.playing,
    positionSec: positionSec ?? getExpectedPositionSec(current, now.getTime()),
    updatedAt: now.toISOString(),
  };
}
