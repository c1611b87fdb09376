import type { VideoEmbed } from '../videoEmbed';

export function createVideoEmbed(): VideoEmbed {
  return {};
}
