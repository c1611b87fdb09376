import type { VoiceContent } from '@diwan/contract';

export interface VoiceClip {
  bytes: Uint8Array;
  mimeType: VoiceContent['mimeType'];
}

export interface VoiceRecording {
  /** The current input level in dBFS: 0 is the loudest. */
  getLevelDb(): number;
  /** Releases the microphone. No file remains on the device afterwards. */
  stop(): Promise<VoiceClip>;
}

export interface PlaybackSource {
  uri: string;
  /** Removes the unencrypted copy. */
  release(): void;
}

export interface VoiceRecorder {
  /** Requires the microphone permission. */
  startRecording(): Promise<VoiceRecording>;
  /** A phone's player reads only from a file, so `clip` is in the cache directory until `release`. */
  createPlaybackSource(clip: VoiceClip): PlaybackSource;
  /** Removes the files of a recording or a playback that a killed process left behind. */
  deleteTemporaryFiles(): void;
}
