import { VOICE_MESSAGE_MAX_DURATION_MS } from '@diwan/contract';

import { getPlatform } from '../../../platform';
import type { VoiceClip, VoiceRecording } from '../../../platform/voiceRecorder';
import { setRecordingActive } from '../../roomAudio';
import { buildWaveform, convertToLevel } from './levels';

const SAMPLE_INTERVAL_MS = 100;
const LIVE_BAR_COUNT = 20;

export interface RecordedVoice extends VoiceClip {
  durationMs: number;
  waveform: number[];
}

export interface RecordingProgress {
  durationMs: number;
  recentLevels: number[];
  isStopped: boolean;
}

/** One use of the microphone. At the length limit it stops, and keeps the result for `stop`. */
export class RecordingSession {
  private readonly levels: number[] = [];
  private readonly startedAt = Date.now();
  private readonly timer = setInterval(() => this.sampleLevel(), SAMPLE_INTERVAL_MS);
  private result: Promise<RecordedVoice> | undefined;

  private constructor(
    private readonly recording: VoiceRecording,
    private readonly onProgress: (progress: RecordingProgress) => void,
  ) {}

  static async start(onProgress: (progress: RecordingProgress) => void): Promise<RecordingSession> {
    try {
      await setRecordingActive(true);
      return new RecordingSession(await getPlatform().voiceRecorder.startRecording(), onProgress);
    } catch (error) {
      await setRecordingActive(false);
      throw error;
    }
  }

  /** Every call resolves to the same recording. */
  stop(): Promise<RecordedVoice> {
    return (this.result ??= this.finishRecording());
  }

  /** Stops without waiting. A failure reaches whoever calls `stop` later. */
  releaseMicrophone(): void {
    this.stop().catch(() => undefined);
  }

  private getDurationMs(): number {
    return Math.min(Date.now() - this.startedAt, VOICE_MESSAGE_MAX_DURATION_MS);
  }

  private reportProgress(isStopped: boolean): void {
    const recentLevels = this.levels.slice(-LIVE_BAR_COUNT);
    const silence = Array<number>(LIVE_BAR_COUNT - recentLevels.length).fill(0);
    this.onProgress({
      durationMs: this.getDurationMs(),
      recentLevels: [...silence, ...recentLevels],
      isStopped,
    });
  }

  private sampleLevel(): void {
    this.levels.push(convertToLevel(this.recording.getLevelDb()));
    if (this.getDurationMs() < VOICE_MESSAGE_MAX_DURATION_MS) this.reportProgress(false);
    else this.releaseMicrophone();
  }

  private async finishRecording(): Promise<RecordedVoice> {
    clearInterval(this.timer);
    const durationMs = this.getDurationMs();
    this.reportProgress(true);
    try {
      return { ...(await this.recording.stop()), durationMs, waveform: buildWaveform(this.levels) };
    } finally {
      await setRecordingActive(false);
    }
  }
}
