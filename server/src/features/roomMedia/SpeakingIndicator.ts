import { SPEAKING_REPEAT_INTERVAL_MS } from '@diwan/contract';

export const SPEAKING_HOLD_TIME_MS = 600;

/**
 * Turns the SFU's talking state, which flickers between words, into few events. It repeats `true`,
 * so that a client can expire a speaker whose API node failed before it sent `false`.
 */
export class SpeakingIndicator {
  private isTalking = false;
  private isAudible = false;
  private holdTimer: NodeJS.Timeout | undefined;
  private repeatTimer: NodeJS.Timeout | undefined;

  constructor(private readonly emitSpeaking: (isSpeaking: boolean) => void) {}

  get isSpeaking(): boolean {
    return this.repeatTimer !== undefined;
  }

  setTalking(isTalking: boolean): void {
    this.isTalking = isTalking;
    clearTimeout(this.holdTimer);
    if (isTalking) this.setSpeaking(this.isAudible);
    else this.holdTimer = setTimeout(() => this.setSpeaking(false), SPEAKING_HOLD_TIME_MS);
  }

  /** A mute ends the speaking state without the hold time. */
  setAudible(isAudible: boolean): void {
    if (isAudible === this.isAudible) return;
    this.isAudible = isAudible;
    clearTimeout(this.holdTimer);
    this.setSpeaking(isAudible && this.isTalking);
  }

  private setSpeaking(isSpeaking: boolean): void {
    if (isSpeaking === this.isSpeaking) return;
    clearInterval(this.repeatTimer);
    this.repeatTimer = isSpeaking
      ? setInterval(() => this.emitSpeaking(true), SPEAKING_REPEAT_INTERVAL_MS)
      : undefined;
    this.emitSpeaking(isSpeaking);
  }
}
