import type { VideoEmbed } from '../../../src/platform/videoEmbed';

export function createVideoEmbed(): VideoEmbed {
  return {};
}
