import type { Ref } from 'react';

import type { PlayerReading } from '@diwan/contract';

export interface PlayerStatus extends PlayerReading {
  isPlaying: boolean;
}

/** What the file player and the YouTube player have in common. */
export interface PlayerHandle {
  /** Undefined until the video has loaded. */
  getStatus(): PlayerStatus | undefined;
  play(): void;
  pause(): void;
  seek(positionSec: number): void;
}

export type PlayerFailure = 'loadFailed' | 'videoUnavailable' | 'embeddingDisabled';

export interface PlayerProps {
  ref: Ref<PlayerHandle>;
  isMuted: boolean;
  onFailure: (failure: PlayerFailure) => void;
}
