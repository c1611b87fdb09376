import { ApiError } from '../../api';
import type { Peer, PeerListener } from './Peer';
import type { RoomMediaStatus } from './types';

const FIRST_RETRY_DELAY_MS = 250;
export const MAX_RETRY_DELAY_MS = 4000;

/** Keeps one peer open between `start` and `stop`, and replaces it when it fails. */
export class PeerSupervisor<ManagedPeer extends Peer> {
  peer: ManagedPeer | undefined;
  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly createPeer: (listener: PeerListener) => ManagedPeer,
    private readonly setStatus: (status: RoomMediaStatus) => void,
  ) {}

  /** Leaves an open peer alone, and skips a pending retry delay. */
  start(): void {
    clearTimeout(this.retryTimer);
    this.peer ??= this.createPeer({
      onConnected: () => {
        this.failureCount = 0;
        this.setStatus('connected');
      },
      onInterrupted: () => this.setStatus('reconnecting'),
      onFailed: error => this.replacePeer(error),
    });
  }

  stop(nextStatus: RoomMediaStatus = 'connecting'): void {
    clearTimeout(this.retryTimer);
    this.peer?.close();
    this.peer = undefined;
    this.setStatus(nextStatus);
  }

  replacePeer(error?: unknown): void {
    if (!this.peer) return;
    this.stop('reconnecting');
    const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** this.failureCount++, MAX_RETRY_DELAY_MS);
    // The jitter spreads the clients of a restarted SFU.
    const jitteredMs = backoffMs * (0.5 + Math.random() / 2);
    const retryAfterMs = error instanceof ApiError ? error.retryAfterMs : undefined;
    this.retryTimer = setTimeout(() => this.start(), retryAfterMs ?? jitteredMs);
  }
}
