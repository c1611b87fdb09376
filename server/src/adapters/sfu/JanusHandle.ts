import { JanusError, type JanusMessage, type JanusSession } from './JanusSession';
import { SfuError } from './Sfu';

export const VIDEOROOM_ERRORS = { noSuchRoom: 426, roomExists: 427, noSuchFeed: 428 };

/** Returns a rejection handler that turns the VideoRoom error `code` into undefined. */
export function ignoreJanusError(code: number): (error: unknown) => undefined {
  return error => {
    if (!(error instanceof JanusError && error.code === code)) throw error;
  };
}

export interface HandleListener {
  onEvent?(event: JanusMessage): void;
  onLost?(): void;
}

/** A VideoRoom plugin handle, with at most one peer connection. */
export class JanusHandle {
  onDetach: (() => void) | undefined;

  private constructor(
    readonly session: JanusSession,
    private readonly handleId: number,
    private readonly listener: HandleListener,
  ) {
    session.eventListeners.set(handleId, event => {
      if (event.janus === 'hangup' || event.janus === 'detached') this.abort();
      else listener.onEvent?.(event);
    });
  }

  static async attach(session: JanusSession, listener: HandleListener = {}): Promise<JanusHandle> {
    const request = { janus: 'attach', plugin: 'janus.plugin.videoroom' } as const;
    return new JanusHandle(session, await session.createResource(request), listener);
  }

  async sendMessage<PluginData>(
    body: { request: string; [field: string]: unknown },
    jsep?: { type: 'offer' | 'answer'; sdp: string },
  ): Promise<{ data: PluginData; sdp: string | undefined }> {
    const reply = (await this.session.sendRequest({
      janus: 'message',
      handle_id: this.handleId,
      body,
      jsep,
    })) as JanusMessage<PluginData>;
    const data = reply.plugindata?.data;
    if (!data) throw new SfuError(`VideoRoom "${body.request}" returned no data`);
    if (data.error_code) throw new JanusError(data.error_code, data.error);
    return { data, sdp: reply.jsep?.sdp };
  }

  async detach(): Promise<void> {
    if (!this.session.eventListeners.delete(this.handleId)) return;
    this.onDetach?.();
    // A failure means that the handle or the session is gone already, or about to time out.
    await this.session.sendRequest({ janus: 'detach', handle_id: this.handleId }).catch(() => {});
  }

  /** Detaches and reports the connection as lost. */
  abort(): void {
    if (!this.session.eventListeners.has(this.handleId)) return;
    void this.detach();
    this.listener.onLost?.();
  }
}
