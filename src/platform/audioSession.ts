export type AudioRoute = 'bluetooth' | 'wired' | 'speaker' | 'earpiece';

export type AudioSessionEvent =
  /** A headset was connected or disconnected, or another player replaced the session. */
  'sessionChanged' | 'interruptionBegan' | 'interruptionEnded' | 'muteRequested' | 'leaveRequested';

/** The notification of Android's foreground service. */
export interface RoomNotification {
  channelName: string;
  title: string;
  text: string;
  /** Null hides the action. */
  muteLabel: string | null;
  leaveLabel: string;
  /** Keeps capture running in the background. Android accepts the change to true only in the foreground. */
  usesMicrophone: boolean;
}

/** Only `features/roomAudio` calls this. Every method is idempotent. */
export interface AudioSession {
  /** Configures the session for a voice room and resolves to the available routes. */
  activate(): Promise<AudioRoute[]>;
  selectRoute(route: AudioRoute): Promise<void>;
  showNotification(notification: RoomNotification): Promise<void>;
  /** Also removes the notification. */
  deactivate(): Promise<void>;
  /** Configures the session outside a room, for playing or for recording voice messages. */
  setRecordingAllowed(isAllowed: boolean): Promise<void>;
  subscribe(listener: (event: AudioSessionEvent) => void): () => void;
}
