export const VIDEO_LINK_MAX_LENGTH = 2048;
export const MAX_VIDEO_POSITION_SEC = 86_400;

const YOUTUBE_HOSTNAME = /^(?:(?:www|m|music)\.)?(?:youtube|youtube-nocookie)\.com$/;
const YOUTUBE_SHORT_HOSTNAME = /^(?:www\.)?youtu\.be$/;
const YOUTUBE_VIDEO_PATH = /^\/(?:embed|live|shorts|v)\/([^/]+)/;
/** `videoseries` and `live_stream` have the form of an id, but embed a playlist and a channel. */
const YOUTUBE_VIDEO_ID = /^(?!videoseries|live_stream)[\w-]{11}$/;
const YOUTUBE_TIME = /^(?:(\d+)h)?(?:(\d+)m)?(?:(\d+)(?:\.\d+)?s?)?$/;
const VIDEO_FILE_PATH = /\.(?:mp4|m4v|mov|webm|m3u8)$/i;
/** Excludes `localhost` and IP addresses, which would point members' phones at their own network. */
const PUBLIC_HOSTNAME = /\.[a-z][a-z\d-]+$/;

/** Starts at a scheme, or at a host name that a path follows. */
const LINK = /(?:https?:\/\/|(?<![\w.-])(?:[a-z\d-]+\.)+[a-z]+\/)[^\s<>"]*/giu;
const TRAILING_PUNCTUATION = /[^\p{L}\p{N}_=/-]+$/u;

export interface YouTubeVideo {
  videoId: string;
  startSeconds: number;
}

export type VideoSource = { url: string; hostname: string; startSeconds: number } & (
  { kind: 'youtube'; videoId: string } | { kind: 'file' }
);

/** The links in pasted text, without the direction marks and punctuation that surround them. */
function findLinks(input: string): URL[] {
  const text = input.slice(0, VIDEO_LINK_MAX_LENGTH).replace(/\p{Cf}/gu, '');
  return (text.match(LINK) ?? []).flatMap(match => {
    const link = match.replace(TRAILING_PUNCTUATION, '');
    try {
      return new URL(/^https?:/i.test(link) ? link : `https://${link}`);
    } catch {
      return [];
    }
  });
}

/** An id is ASCII, so it ends where the sentence around it resumes. */
function findVideoId(url: URL): string | undefined {
  let candidate: string | null | undefined;
  if (YOUTUBE_SHORT_HOSTNAME.test(url.hostname)) candidate = url.pathname.slice(1);
  else if (YOUTUBE_HOSTNAME.test(url.hostname))
    candidate = YOUTUBE_VIDEO_PATH.exec(url.pathname)?.[1] ?? url.searchParams.get('v');
  const videoId = candidate?.match(/^[\w-]+/)?.[0];
  return videoId && YOUTUBE_VIDEO_ID.test(videoId) ? videoId : undefined;
}

function findStartSeconds({ searchParams, hash }: URL): number {
  const time =
    searchParams.get('t') ??
    searchParams.get('start') ??
    new URLSearchParams(hash.slice(1)).get('t');
  const [, hours = 0, minutes = 0, seconds = 0] = YOUTUBE_TIME.exec(time ?? '') ?? [];
  const startSeconds = Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
  return Math.min(startSeconds, MAX_VIDEO_POSITION_SEC);
}

/** Finds the first link to a single YouTube video in `input`. */
export function parseYouTubeLink(input: string): YouTubeVideo | null {
  for (const url of findLinks(input)) {
    const videoId = findVideoId(url);
    if (videoId) return { videoId, startSeconds: findStartSeconds(url) };
  }
  return null;
}

function isVideoFileUrl({ protocol, username, password, hostname, pathname }: URL): boolean {
  const hasCredentials = username !== '' || password !== '';
  return (
    protocol === 'https:' &&
    !hasCredentials &&
    PUBLIC_HOSTNAME.test(hostname) &&
    VIDEO_FILE_PATH.test(pathname)
  );
}

/**
 * Accepts a YouTube link or an HTTPS link to a video file. A YouTube `url` is rebuilt from the id, so
 * that the sharer's tracking parameters do not reach the room.
 */
export function parseVideoLink(input: string): VideoSource | null {
  const video = parseYouTubeLink(input);
  if (video) {
    const url = `https://www.youtube.com/watch?v=${video.videoId}`;
    return { ...video, kind: 'youtube', url, hostname: 'youtube.com' };
  }
  const file = findLinks(input).find(isVideoFileUrl);
  return file ? { kind: 'file', url: file.href, hostname: file.hostname, startSeconds: 0 } : null;
}
