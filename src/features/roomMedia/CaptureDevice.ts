import pLimit from 'p-limit';

import type { Capture, MediaTrack } from '../../platform/webrtc';

interface CaptureDeviceOptions<Setting> {
  startCapture(setting: Setting): Promise<Capture>;
  /** Called before an old track is released, and after a new one exists. */
  onTrackChanged(): void;
  onError(): void;
}

/** The microphone or the camera. A phone opens each once, so captures never overlap. */
export class CaptureDevice<Setting extends string> {
  private capture: Capture | undefined;
  private setting: Setting | null = null;
  private requestCount = 0;
  private readonly runExclusively = pLimit(1);

  constructor(private readonly options: CaptureDeviceOptions<Setting>) {}

  get track(): MediaTrack | null {
    return this.capture?.track ?? null;
  }

  /** Null releases the device at once. A failed capture is retried when the setting changes. */
  setSetting(setting: Setting | null): void {
    if (setting === this.setting) return;
    this.setting = setting;
    const requestNumber = ++this.requestCount;
    const isCurrent = (): boolean => requestNumber === this.requestCount;
    this.release();
    if (setting === null) return;

    this.runExclusively(async () => {
      if (!isCurrent()) return;
      const capture = await this.options.startCapture(setting);
      if (!isCurrent()) return capture.release();
      this.capture = capture;
      this.options.onTrackChanged();
    }).catch(() => {
      if (isCurrent()) this.options.onError();
    });
  }

  private release(): void {
    const { capture } = this;
    if (!capture) return;
    this.capture = undefined;
    this.options.onTrackChanged();
    capture.release();
  }
}
