import pLimit from 'p-limit';

import type { IceServer } from '@diwan/contract';

import { getPlatform } from '../../platform';
import type { PeerConnection } from '../../platform/webrtc';

/** How long ICE may try to connect, or to recover by itself, before the connection is replaced. */
export const CONNECT_TIMEOUT_MS = 10_000;

export interface PeerListener {
  onConnected(): void;
  /** The path is down, and ICE may still recover it. */
  onInterrupted(): void;
  /** The peer cannot recover. */
  onFailed(error?: unknown): void;
}

/** One attempt at a connection to the SFU. A closed peer reports nothing and is never reused. */
export abstract class Peer {
  protected isClosed = false;
  protected connection: PeerConnection | undefined;
  private connectTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly runExclusively = pLimit(1);

  constructor(protected readonly listener: PeerListener) {}

  close(): void {
    this.isClosed = true;
    clearTimeout(this.connectTimer);
    this.connection?.close();
  }

  /** Runs `step` after the earlier ones. A step that throws fails the peer. */
  protected enqueueStep(step: () => Promise<void>): void {
    this.runExclusively(async () => {
      if (!this.isClosed) await step();
    }).catch((error: unknown) => this.reportFailure(error));
  }

  protected reportFailure(error: unknown): void {
    if (!this.isClosed) this.listener.onFailed(error);
  }

  /** Awaits `promise`, then ends the step if the peer was closed in the meantime. */
  protected async awaitWhileOpen<Result>(promise: Promise<Result>): Promise<Result> {
    const result = await promise;
    if (this.isClosed) throw new Error('The peer was closed during negotiation');
    return result;
  }

  protected openConnection(iceServers: IceServer[]): PeerConnection {
    this.connection = getPlatform().webrtc.createPeerConnection(iceServers, () =>
      this.handleStateChange(),
    );
    this.startConnectTimer();
    return this.connection;
  }

  /** The SFU uses ICE Lite and needs no candidates, so this does not wait for them. */
  protected async describeLocally(connection: PeerConnection): Promise<string> {
    await this.awaitWhileOpen(connection.setLocalDescription());
    if (!connection.localDescription) throw new Error('The connection has no local description');
    return connection.localDescription.sdp;
  }

  private handleStateChange(): void {
    if (this.isClosed) return;
    switch (this.connection?.connectionState) {
      case 'connected':
        clearTimeout(this.connectTimer);
        return this.listener.onConnected();
      case 'disconnected':
        this.startConnectTimer();
        return this.listener.onInterrupted();
      case 'failed':
      case 'closed':
        return this.listener.onFailed();
    }
  }

  private startConnectTimer(): void {
    clearTimeout(this.connectTimer);
    this.connectTimer = setTimeout(() => this.listener.onFailed(), CONNECT_TIMEOUT_MS);
  }
}
